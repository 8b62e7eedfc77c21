import { useNavigation } from '@react-navigation/native';
import { isPermissionDenied } from '../../../model/attachment';
import type { PickSource } from '../../../platform';
import { useComposerStore, useConversationActions } from '../../../store/conversation/context';
import type { Navigation } from '../../routes';
import { useChat } from '../chatContext';
import { useReportFailure } from '../useReportFailure';

/** Returns a function that opens the system's picker or camera, and then the preview. */
export function usePickAttachments(): (source: PickSource) => Promise<void> {
  const navigation = useNavigation<Navigation>();
  const { contactId, openSheet, closeSheet, jumpToLatest } = useChat();
  const { pickItems } = useConversationActions();
  const replyToId = useComposerStore((state) => state.reply?.id ?? null);
  const reportFailure = useReportFailure();

  return async (source) => {
    openSheet({ type: 'systemPicker' });
    try {
      const pickedItems = await pickItems(source).finally(closeSheet);
      if (pickedItems.length === 0) return;
      navigation.navigate('AttachmentPreview', { contactId, pickedItems, replyToId });
      jumpToLatest();
    } catch (error) {
      const access = source === 'library' ? 'library' : 'camera';
      if (isPermissionDenied(error)) openSheet({ type: 'permission', access });
      else reportFailure(error);
    }
  };
}
