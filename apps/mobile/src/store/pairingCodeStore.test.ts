import mitt from 'mitt';
import { PairingError } from '../model/pairingCode';
import { createPairingCodeStore } from './pairingCodeStore';

const OPEN_CODE = { code: 'K7QM4XWD', expiresAt: 1, qrPayload: 'payload' };

function createTestStore() {
  const events = mitt();
  const pairing = {
    createCode: jest.fn().mockResolvedValue(OPEN_CODE),
    cancelCode: jest.fn().mockResolvedValue(undefined),
  };
  const contacts = { getState: () => ({ refreshContacts: async () => {} }) };
  const store = createPairingCodeStore({ services: { pairing, events }, contacts }, null);
  store.getState().watchClaims();

  const emitClaim = async (code) => {
    events.emit('paired', { contactId: 'joiner', code });
    await new Promise(setImmediate);
  };
  return { pairing, store, emitClaim };
}

it('cancels a code that arrives after the user has left', async () => {
  const { pairing, store } = createTestStore();

  const creation = store.getState().createCode();
  store.getState().cancelCode();
  await creation;

  expect(pairing.cancelCode).toHaveBeenCalledWith(OPEN_CODE.code);
});

it('does not cancel a claimed code', async () => {
  const { pairing, store, emitClaim } = createTestStore();
  await store.getState().createCode();
  await emitClaim(OPEN_CODE.code);

  store.getState().cancelCode();

  expect(pairing.cancelCode).not.toHaveBeenCalled();
});

it('ignores the claim of an earlier code', async () => {
  const { store, emitClaim } = createTestStore();
  await store.getState().createCode();

  await emitClaim('AAAA2222');

  expect(store.getState().status.kind).toBe('open');
});

it('reports why a code could not be created', async () => {
  const { pairing, store } = createTestStore();
  pairing.createCode.mockRejectedValue(new PairingError('offline'));

  await store.getState().createCode();

  expect(store.getState().status).toEqual({ kind: 'failed', reason: 'offline' });
});
