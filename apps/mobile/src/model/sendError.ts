export type SendFailure =
  'subscriptionRequired' | 'pairingEnded' | 'tooLong' | 'empty' | 'notEditable';

export class SendError extends Error {
  constructor(readonly reason: SendFailure) {
    super(`Message was not queued: reason=${reason}`);
    this.name = 'SendError';
  }
}
