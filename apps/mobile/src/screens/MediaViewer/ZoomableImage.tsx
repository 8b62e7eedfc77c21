import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { isWithinPixelLimit, type Size } from '../../model/image';
import { useZoom } from './useZoom';
import { getFittedSize } from './zoom';

const NO_SIZE: Size = { width: 0, height: 0 };

interface ZoomableImageProps {
  uri: string;
  /** The zoom is reset while this is false. */
  isActive?: boolean;
  onZoomChange?: (isZoomed: boolean) => void;
  onLoad?: () => void;
  onError: () => void;
}

/**
 * Measures the file itself, since the peer can state any size in its message. Mayfly sends nothing
 * above the pixel limit, and decoding such a file can exhaust memory, so it is an error.
 */
function usePixelSize(uri: string, onError: () => void): Size | null {
  const [size, setSize] = useState<Size | null>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) =>
        isWithinPixelLimit({ width, height }) ? setSize({ width, height }) : reportError(),
      () => reportError(),
    );
  }, [uri]);
  return size;
}

/** Pinch or double-tap to zoom, and drag to move. */
export function ZoomableImage(props: ZoomableImageProps): ReactNode {
  const { uri, isActive = true, onZoomChange, onLoad, onError } = props;
  const pixelSize = usePixelSize(uri, onError);
  const [frame, setFrame] = useState(NO_SIZE);
  const fittedSize = pixelSize ? getFittedSize(pixelSize, frame) : NO_SIZE;
  const { gesture, zoomStyle, accessibilityProps } = useZoom({
    frame,
    fittedSize,
    isActive,
    onZoomChange,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrame({ width: layout.width, height: layout.height })
        }
      >
        {pixelSize && (
          <Animated.View testID="zoomed-content" style={zoomStyle}>
            {/* Android decodes at most 2,048 pixels a side unless resizing is off. */}
            <Image
              accessible
              aria-label={t`Photo`}
              {...accessibilityProps}
              source={{ uri }}
              resizeMethod="none"
              style={[styles.image, fittedSize]}
              onLoad={onLoad}
              onError={onError}
            />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // A GIF keeps its transparency. The other formats were drawn on white before they were sent.
  image: { backgroundColor: 'white' },
});
