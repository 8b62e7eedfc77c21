import { setUpRelay, startInMemoryRelay, startRealRelay } from './contractRelay';
import { describeDeviceContract } from './deviceContract';
import { describeDirectDeliveryContract } from './directDeliveryContract';
import { describeEnvelopeContract } from './envelopeContract';
import { describeInvitationContract } from './invitationContract';
import { describeMediaContract } from './mediaContract';
import { describePairingContract } from './pairingContract';
import { describeSharedSocketContract } from './sharedSocketContract';

// The app's own client runs the same tests against both relays, over real sockets.
describe.each([
  ['the in-memory relay', startInMemoryRelay],
  ['the real relay', startRealRelay],
])('%s', (_name, startRelay) => {
  const relay = setUpRelay(startRelay);

  describePairingContract(relay);
  describeInvitationContract(relay);
  describeEnvelopeContract(relay);
  describeDirectDeliveryContract(relay);
  describeMediaContract(relay);
  describeSharedSocketContract(relay);
  describeDeviceContract(relay);
});
