import { parseQrPayload } from '../../../src/model/pairingCode';
import { createTestEnvironment } from '../../createTestEnvironment';

export async function createAliasCode() {
  const environment = createTestEnvironment();
  const owner = await environment.createDevice({ nickname: 'Kite' });
  const { code, qrPayload } = await owner.services.pairing.createCode(null);
  await environment.waitUntilIdle();
  return { environment, owner, code, aliasId: parseQrPayload(qrPayload).initiatorId };
}
