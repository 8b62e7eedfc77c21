import type { RelayHttpClient } from '../../api/relayHttpClient';
import { findParties } from '../../db/contactRepository';
import { setNextFragmentIndex, setTransferPause } from '../../db/mediaRepository';
import type { MessageKey } from '../../model/message';
import type { MediaContext } from './context';
import type { PauseListener, RelayRequest } from './fragmentRequests';

/** What the upload or the download of one message's file needs to reach the relay. */
interface TransferClient {
  /** The client of the identity that the contact is paired with. */
  http: RelayHttpClient;
  peerDeviceId: string;
  /** Retries `request`, and stores each pause, so that the bubble can show its reason and end. */
  runRequest<Result>(signal: AbortSignal, request: RelayRequest<Result>): Promise<Result>;
  saveProgress(nextFragmentIndex: number): Promise<void>;
}

/** Resolves to null if the contact has been deleted. */
export async function createTransferClient(
  { database, getHttpClient, requests }: MediaContext,
  key: MessageKey,
): Promise<TransferClient | null> {
  const parties = await database.read((reader) => findParties(reader, key.contactId));
  if (parties === null) return null;
  const savePause: PauseListener = (pause) =>
    database.write((transaction) =>
      setTransferPause(
        transaction,
        key,
        pause && { reason: pause.reason, endsAt: transaction.now + pause.durationMs },
      ),
    );
  return {
    http: getHttpClient(parties.identityId),
    peerDeviceId: parties.deviceId,
    runRequest: (signal, request) => requests.run(signal, savePause, request),
    saveProgress: (index) =>
      database.write((transaction) => setNextFragmentIndex(transaction, key, index)),
  };
}
