// The rules for editing a message. Both phones apply them.

import { MAX_CAPTION_LENGTH } from './media';
import { MAX_TEXT_LENGTH, type Message, type MessageKind } from './message';
import { countCodePoints } from './text';

const EDITABLE_KINDS: MessageKind[] = ['text', 'image', 'video', 'document'];

/** The whole new text. `revision` counts the edits, and only a higher one is applied. */
export interface Edit {
  revision: number;
  /** Null removes a caption. */
  body: string | null;
}

export function getMaxBodyLength(kind: MessageKind): number {
  return kind === 'text' ? MAX_TEXT_LENGTH : MAX_CAPTION_LENGTH;
}

/** New text in an "After read" message that has been read could expire without being seen. */
export function isLockedByReading({ timer, status }: Message): boolean {
  return timer === 'afterRead' && status === 'read';
}

/** Whether the user can edit the text or caption. */
export function canEdit(message: Message): boolean {
  return message.direction === 'out' && message.body !== null && !isLockedByReading(message);
}

/** Whether the peer's `edit` replaces the stored text of `message`. */
export function canApplyEdit(message: Message, { revision, body }: Edit): boolean {
  const { direction, kind } = message;
  const isValidBody =
    body === null ? kind !== 'text' : countCodePoints(body) <= getMaxBodyLength(kind);
  return (
    direction === 'in' &&
    EDITABLE_KINDS.includes(kind) &&
    revision > message.revision &&
    isValidBody &&
    !isLockedByReading(message)
  );
}
