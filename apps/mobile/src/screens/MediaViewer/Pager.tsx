import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAnnouncement } from '../../components/accessibility/useAnnouncement';
import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/text/Text';
import { isRightToLeft } from '../../i18n/locale';
import { durationsMs, spacing } from '../../theme';
import { formatItemPosition } from '../Chat/media/albumLabels';

/** Above the distance that starts scrubbing, so that a video's scrubber activates first. */
const SWIPE_START_DISTANCE = 16;
const SWIPE_TRIGGER_DISTANCE = 60;
const SLIDE_TIMING = { duration: durationsMs.entrance };

interface PagerProps<Page> {
  pages: Page[];
  currentIndex: number;
  isSwipeEnabled: boolean;
  onChangeIndex: (index: number) => void;
  renderPage: (page: Page) => ReactNode;
}

/** Mounts only the current page and its two neighbours. */
export function Pager<Page extends { id: string }>(props: PagerProps<Page>): ReactNode {
  const { pages, currentIndex, isSwipeEnabled, onChangeIndex, renderPage } = props;
  const { width } = useWindowDimensions();
  // Gestures and transforms use screen coordinates, which the layout direction does not mirror.
  const pageOffset = isRightToLeft() ? -width : width;
  const lastIndex = pages.length - 1;
  const position = useSharedValue(currentIndex);
  useEffect(() => position.set(withTiming(currentIndex, SLIDE_TIMING)), [position, currentIndex]);

  const swipe = usePanGesture({
    testID: 'pager-swipe',
    enabled: isSwipeEnabled,
    maxPointers: 1,
    activeOffsetX: [-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE],
    onUpdate: ({ translationX }) =>
      position.set(clamp(currentIndex - translationX / pageOffset, 0, lastIndex)),
    onDeactivate: ({ translationX, canceled }) => {
      const isTriggered = !canceled && Math.abs(translationX) >= SWIPE_TRIGGER_DISTANCE;
      const step = isTriggered ? -Math.sign(translationX / pageOffset) : 0;
      const index = clamp(currentIndex + step, 0, lastIndex);
      position.set(withTiming(index, SLIDE_TIMING));
      if (index !== currentIndex) scheduleOnRN(onChangeIndex, index);
    },
  });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.pager}>
        {pages.map(
          (page, index) =>
            Math.abs(index - currentIndex) <= 1 && (
              <Slide
                key={page.id}
                index={index}
                position={position}
                pageOffset={pageOffset}
                isCurrent={index === currentIndex}
              >
                {renderPage(page)}
              </Slide>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

interface SlideProps {
  index: number;
  position: SharedValue<number>;
  /** The horizontal distance from one page to the next. Negative from right to left. */
  pageOffset: number;
  isCurrent: boolean;
  children: ReactNode;
}

function Slide({ index, position, pageOffset, isCurrent, children }: SlideProps): ReactNode {
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageOffset }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, style]}>
      {children}
    </Animated.View>
  );
}

interface PageControlsProps {
  index: number;
  pageCount: number;
  onChangeIndex: (index: number) => void;
}

export function PageControls({ index, pageCount, onChangeIndex }: PageControlsProps): ReactNode {
  const label = formatItemPosition(index, pageCount);
  useAnnouncement(label);
  return (
    <View style={styles.controls}>
      <IconButton
        icon={ChevronLeft}
        label={t({ message: 'Previous', context: 'Item of an album' })}
        color="textAccent"
        disabled={index === 0}
        onPress={() => onChangeIndex(index - 1)}
      />
      <Text variant="captionMedium" style={styles.position}>
        {label}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t({ message: 'Next', context: 'Item of an album' })}
        color="textAccent"
        disabled={index === pageCount - 1}
        onPress={() => onChangeIndex(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  position: { fontVariant: ['tabular-nums'] },
});
