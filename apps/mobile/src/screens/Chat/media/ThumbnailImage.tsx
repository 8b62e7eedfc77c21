import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

interface ThumbnailImageProps {
  /** A base64 JPEG. */
  thumbnail: string | null;
  resizeMode?: 'cover' | 'contain';
}

/** Fills its parent. */
export function ThumbnailImage({
  thumbnail,
  resizeMode = 'cover',
}: ThumbnailImageProps): ReactNode {
  if (thumbnail === null) return null;
  return (
    <Image
      aria-hidden
      // eslint-disable-next-line lingui/no-unlocalized-strings -- a data URI
      source={{ uri: `data:image/jpeg;base64,${thumbnail}` }}
      resizeMode={resizeMode}
      style={StyleSheet.absoluteFill}
    />
  );
}
