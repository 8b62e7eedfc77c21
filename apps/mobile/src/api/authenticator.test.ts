import { FakeClock } from '../../test/fakes/fakeClock';
import { HOUR_MS, MINUTE_MS } from '../model/timer';
import { Authenticator } from './authenticator';

it('never reports a server time that waited while the process was suspended', async () => {
  const clock = new FakeClock();
  const createResponse = async () => {
    const serverTime = clock.getTime();
    return { nonce: 'nonce', serverTime, expiresAt: serverTime + 5 * MINUTE_MS };
  };
  const send = jest.fn(createResponse).mockImplementationOnce(async () => {
    const response = await createResponse();
    clock.shiftWallClock(HOUR_MS);
    return response;
  });
  const signer = { deviceId: 'deviceId', signNonce: () => ({}) };
  const onServerTime = jest.fn();

  await new Authenticator({ send }, clock, signer, onServerTime).getCredentials();

  expect(onServerTime.mock.calls).toEqual([[clock.getTime()]]);
});
