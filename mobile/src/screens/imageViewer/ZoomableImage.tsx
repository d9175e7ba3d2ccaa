import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useZoomGesture } from './useZoomGesture';
import type { Size } from '../../domain/imageZoom';
import { useColors } from '../../theme';

interface ZoomableImageProps extends Pick<ImageProps, 'source' | 'cachePolicy' | 'onError'> {
  fileName: string;
}

export function ZoomableImage({ fileName, ...imageProps }: ZoomableImageProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [viewportSize, setViewportSize] = useState<Size>({ width: 0, height: 0 });
  const [imageSize, setImageSize] = useState<Size>();
  const { gesture, zoomStyle } = useZoomGesture(imageSize, viewportSize);
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={(event) => setViewportSize(event.nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            {...imageProps}
            accessible
            accessibilityLabel={fileName}
            contentFit="contain"
            onLoad={({ source }) => setImageSize({ width: source.width, height: source.height })}
            style={styles.image}
          />
        </Animated.View>
        {!imageSize && (
          <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.text} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  // expo-image decodes at the layout size. Twice the viewport stays sharp when zoomed, whereas
  // disabling downscaling lets a very large image exceed Android's bitmap limit.
  image: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
    pointerEvents: 'none',
  },
});
