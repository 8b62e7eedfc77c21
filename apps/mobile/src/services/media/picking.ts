import { AttachmentError, MAX_PICKED_COUNT } from '../../model/attachment';
import type { PickedItem, PickSource, Platform } from '../../platform';
import { toAttachmentError } from './attachmentErrors';
import { deleteTemporaryFile } from './temporaryFiles';

export async function discardPickedItem(
  { files }: Pick<Platform, 'files'>,
  item: PickedItem,
): Promise<void> {
  if ('path' in item) await deleteTemporaryFile(files, item.path);
}

/** Resolves to no items if the user cancels. */
export async function pickItems(
  platform: Pick<Platform, 'files' | 'picker'>,
  source: PickSource,
): Promise<PickedItem[]> {
  const result = await platform.picker.pick(source).catch((error: unknown) => {
    throw toAttachmentError(error, 'unreadable');
  });
  if (result.outcome === 'cancelled') return [];
  if (result.outcome !== 'picked') throw new AttachmentError(result.outcome);

  // Not every system picker can limit the selection.
  if (result.items.length > MAX_PICKED_COUNT) {
    await Promise.all(result.items.map((item) => discardPickedItem(platform, item)));
    throw new AttachmentError('tooMany');
  }
  return result.items;
}
