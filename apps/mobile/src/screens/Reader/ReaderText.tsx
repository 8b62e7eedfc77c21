import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { DirectionView } from '../../components/layout/DirectionView';
import { createThemedStyles, spacing } from '../../theme';
import { LinkedText } from '../Chat/bubble/LinkedText';
import { getTextDirection } from '../Chat/bubble/textLayout';
import { LinkSheet } from '../Chat/sheets/LinkSheet';
import { useIsScreenVisible } from '../useIsScreenVisible';

const TEXT_PADDING = spacing.xxl;

interface ReaderTextProps {
  text: string;
  /** The fraction of the text that is above the viewport at first. */
  initialFraction: number;
  /** Reports the fraction that is above the viewport. */
  onProgress: (fraction: number) => void;
  /** The last line is on screen. */
  onFinish: () => void;
}

export function ReaderText(props: ReaderTextProps): ReactNode {
  const { text, initialFraction, onProgress, onFinish } = props;
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [offset, setOffset] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [linkUrl, setLinkUrl] = useState<string | null>(null);

  const isShown = useIsScreenVisible() && contentHeight > 0 && viewportHeight > 0;
  const isLastLineShown = isShown && offset + viewportHeight >= contentHeight - TEXT_PADDING;
  const shownFraction = isShown ? Math.min((offset + viewportHeight) / contentHeight, 1) : 0;

  const reportProgress = useEffectEvent(() => onProgress(offset / contentHeight));
  useEffect(() => {
    if (isShown) reportProgress();
  }, [isShown, offset]);

  useEffect(() => {
    if (isLastLineShown) onFinish();
  }, [isLastLineShown, onFinish]);

  function handleContentSizeChange(_width: number, height: number): void {
    if (contentHeight === 0) {
      setOffset(initialFraction * height);
      scrollViewRef.current?.scrollTo({ y: initialFraction * height, animated: false });
    }
    setContentHeight(height);
  }

  // A screen reader moves, and scrolls, one paragraph at a time.
  const paragraphs = useMemo(
    () =>
      text.split(/\n{2,}/).map((paragraph, index) => (
        <DirectionView key={index} direction={getTextDirection(paragraph)}>
          <LinkedText
            text={paragraph}
            variant="reader"
            linkColor="textAccent"
            onLinkPress={setLinkUrl}
          />
        </DirectionView>
      )),
    [text],
  );

  return (
    <>
      <View aria-hidden style={styles.track}>
        <View style={[styles.progress, { width: `${shownFraction * 100}%` }]} />
      </View>
      <ScrollView
        ref={scrollViewRef}
        testID="reader-text"
        tabIndex={0}
        contentContainerStyle={styles.text}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={handleContentSizeChange}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
      >
        {paragraphs}
      </ScrollView>
      {linkUrl !== null && <LinkSheet url={linkUrl} onClose={() => setLinkUrl(null)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 2, backgroundColor: colors.border },
  progress: { height: 2, backgroundColor: colors.accent },
  text: { gap: spacing.xxl, padding: TEXT_PADDING },
}));
