import { setTransferPause } from '../../db/mediaRepository';
import type { MessageKey } from '../../model/message';
import type { MediaContext } from './context';
import type { PauseListener } from './fragmentRequests';

/** Stores each pause of one transfer, so that its bubble can say why and until when. */
export function createPauseRecorder(
  { database }: Pick<MediaContext, 'database'>,
  key: MessageKey,
): PauseListener {
  return (pause) =>
    database.write((transaction) =>
      setTransferPause(
        transaction,
        key,
        pause && { reason: pause.reason, endsAt: transaction.now + pause.durationMs },
      ),
    );
}
