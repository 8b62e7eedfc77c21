// The initiator's codes and invitations, as the screens show them.

import { createPrekeys } from '../../crypto/handshake';
import { deriveLookupId, generateInvitationSecret } from '../../crypto/invitationKeys';
import { listWaitingCodes, type CodeRow } from '../../db/pairingRepository';
import type { Reader } from '../../db/transaction';
import { encodeBase64 } from '../../model/encoding';
import {
  createInvitationLink,
  type InvitationLifetimeDays,
  type OpenInvitation,
} from '../../model/invitation';
import { CODE_LIFETIME_MS, createQrPayload, type CreatedCode } from '../../model/pairingCode';
import { DAY_MS } from '../../model/timer';
import type { PairingEndpoint } from './pairingEndpoint';

type CodeFields = Pick<CodeRow, 'code' | 'expiresAt' | 'identityId' | 'nickname'>;

function toCreatedCode({ code, expiresAt, identityId, nickname }: CodeFields): CreatedCode {
  return { code, expiresAt, nickname, qrPayload: createQrPayload(code, identityId) };
}

function toOpenInvitation(row: CodeRow): OpenInvitation {
  const { code: lookupId, identityId: initiatorId, nickname, note, lifetimeMs, expiresAt } = row;
  const secret = row.state === 'open' ? row.secret : null;
  const link = secret === null ? null : createInvitationLink({ secret, initiatorId, nickname });
  return { lookupId, link, nickname, note, lifetimeMs, expiresAt };
}

export async function findOpenCode(reader: Reader): Promise<CreatedCode | null> {
  const [newestRow] = await listWaitingCodes(reader, 'code');
  return newestRow ? toCreatedCode(newestRow) : null;
}

export async function listInvitations(reader: Reader): Promise<OpenInvitation[]> {
  return (await listWaitingCodes(reader, 'invitation')).map(toOpenInvitation);
}

export async function createCode(
  { claimCollector, http, identity }: PairingEndpoint,
  nickname: string | null,
): Promise<CreatedCode> {
  const { prekeyBundle, prekeySecrets } = createPrekeys(identity);
  const response = await http.createCode({ nickname, prekeyBundle: encodeBase64(prekeyBundle) });
  const fields = { ...response, identityId: identity.deviceId, nickname };
  await claimCollector.addCode({
    ...fields,
    kind: 'code',
    prekeySecrets,
    secret: null,
    lifetimeMs: CODE_LIFETIME_MS,
  });
  return toCreatedCode(fields);
}

/** Returns the lookup ID. */
export async function createInvitation(
  { claimCollector, http, identity }: PairingEndpoint,
  nickname: string | null,
  lifetimeDays: InvitationLifetimeDays,
): Promise<string> {
  const secret = generateInvitationSecret();
  const lookupId = deriveLookupId(secret);
  const { prekeyBundle, prekeySecrets } = createPrekeys(identity);
  const { expiresAt } = await http.createInvitation({
    lookupId,
    lifetimeDays,
    prekeyBundle: encodeBase64(prekeyBundle),
  });
  await claimCollector.addCode({
    code: lookupId,
    identityId: identity.deviceId,
    kind: 'invitation',
    prekeySecrets,
    secret,
    nickname,
    lifetimeMs: lifetimeDays * DAY_MS,
    expiresAt,
  });
  return lookupId;
}
