import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';
import type { InvitationLifetimeDays, OpenInvitation } from '../model/invitation';
import { CODE_LENGTH, type CreatedCode } from '../model/pairingCode';
import type { Services } from '../services';

export interface PairingState {
  /** Newest first. One that has expired can remain until the next change. */
  invitations: OpenInvitation[];
  /** The contacts that this process has made from invitations, by lookup ID. */
  invitedContactIds: Record<string, string>;
  /**
   * A pairing that the user began with the other person, and whose Paired screen has not been
   * shown.
   */
  unseenContactId: string | null;
  /** Resolves to the lookup ID, once `invitations` includes it. */
  createInvitation: (nickname: string | null, lifetime: InvitationLifetimeDays) => Promise<string>;
  setNote: (lookupId: string, input: string) => Promise<void>;
  revokeInvitation: (lookupId: string) => Promise<void>;
  findOpenCode: () => Promise<CreatedCode | null>;
}

export function createPairingStore({ events, pairing }: Services): StoreApi<PairingState> {
  // Reads run one at a time, so that an older result never overwrites a newer one.
  const readMutex = new Mutex();
  const loadInvitations = (): Promise<void> =>
    readMutex.runExclusive(async () =>
      store.setState({ invitations: await pairing.listInvitations() }),
    );
  // Chats reports a database that cannot be read, and the next change reads again.
  const refreshInvitations = (): void => void loadInvitations().catch(() => undefined);

  const store = createStore<PairingState>(() => ({
    invitations: [],
    invitedContactIds: {},
    unseenContactId: null,
    createInvitation: async (nickname, lifetime) => {
      const lookupId = await pairing.createInvitation(nickname, lifetime);
      await loadInvitations();
      return lookupId;
    },
    setNote: (lookupId, input) => pairing.setInvitationNote(lookupId, input),
    revokeInvitation: (lookupId) => pairing.cancelCode(lookupId),
    findOpenCode: () => pairing.findOpenCode(),
  }));

  events.on('invitationsChanged', refreshInvitations);
  events.on('clockCorrected', refreshInvitations);
  events.on('claimFinished', ({ contactId }) => store.setState({ unseenContactId: contactId }));
  events.on('paired', ({ contactId, code }) =>
    store.setState(({ invitedContactIds }) =>
      code.length === CODE_LENGTH
        ? { unseenContactId: contactId }
        : { invitedContactIds: { ...invitedContactIds, [code]: contactId } },
    ),
  );
  refreshInvitations();
  return store;
}
