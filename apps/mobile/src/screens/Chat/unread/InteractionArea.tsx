import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useComposerStore,
  useEditStore,
  useRevealStore,
} from '../../../store/conversation/context';
import { useIsScreenVisible } from '../../useIsScreenVisible';

interface InteractionAreaProps {
  /** A sheet is in front of the chat. */
  isCovered: boolean;
  children: ReactNode;
}

/** Reports to the reveal store whether the chat is visible, and when the user touches it. */
export function InteractionArea({ isCovered, children }: InteractionAreaProps): ReactNode {
  const setChatVisible = useRevealStore((state) => state.setChatVisible);
  const recordInteraction = useRevealStore((state) => state.recordInteraction);

  const isChatVisible = useIsScreenVisible() && !isCovered;
  useEffect(() => {
    setChatVisible(isChatVisible);
    return () => setChatVisible(false);
  }, [isChatVisible, setChatVisible]);

  // The keyboard is outside this view, so typing causes no touch event.
  const draft = useComposerStore((state) => state.draft);
  const editText = useEditStore(({ editing }) => editing.phase === 'open' && editing.text);
  useEffect(() => {
    if (editText !== false) recordInteraction();
  }, [editText, recordInteraction]);
  useEffect(() => recordInteraction(), [draft, recordInteraction]);

  function observeTouch(): boolean {
    recordInteraction();
    return false;
  }

  return (
    <View style={styles.area} onStartShouldSetResponderCapture={observeTouch}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
