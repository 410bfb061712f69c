import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { StoredImage } from '../../../components/common/StoredImage';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { MediaAsset } from '../../../database/schema/mediaAssets';
import { durationsMs, spacing } from '../../../theme/tokens';
import { clamp } from '../../../utils/clamp';
import { formatMediaLabel } from '../utils/mediaLabels';

const MAX_SCALE = 5;
const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };

interface ZoomableImageProps {
  asset: MediaAsset;
  width: number;
  height: number;
}

/** Shows a whole image. It follows a pinch, and returns to its size when the fingers lift. */
export const ZoomableImage = memo(function ZoomableImage({
  asset,
  width,
  height,
}: ZoomableImageProps): ReactNode {
  // The pager recycles this component, so the failure is kept with its path.
  const [failedPath, setFailedPath] = useState<string>();
  const zoom = useSharedValue(INITIAL_ZOOM);
  const anchor = useSharedValue({ x: 0, y: 0 });
  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => anchor.set({ x: focalX - width / 2, y: focalY - height / 2 }))
    .onUpdate(event => {
      const scale = clamp(event.scale, 1, MAX_SCALE);
      zoom.set({
        scale,
        x: event.focalX - width / 2 - anchor.get().x * scale,
        y: event.focalY - height / 2 - anchor.get().y * scale,
      });
    })
    .onEnd(() => zoom.set(withTiming(INITIAL_ZOOM, { duration: durationsMs.normal })));
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  if (failedPath === asset.localPath) {
    return (
      <View style={[styles.failure, { width, height }]}>
        <Icon icon={ImageOff} color="muted" size={40} strokeWidth={1.5} />
        <Text color="muted" align="center">
          This image’s file is missing or damaged.
        </Text>
      </View>
    );
  }

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false} style={[styles.frame, { width, height }]}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <StoredImage
            path={asset.localPath}
            contentFit="contain"
            allowDownscaling={false}
            accessible
            accessibilityLabel={formatMediaLabel(asset)}
            onError={() => setFailedPath(asset.localPath)}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
  failure: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
});
