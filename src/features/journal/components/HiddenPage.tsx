import { useEffect, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { UserFacingError } from '../../../utils/UserFacingError';
import type { CanvasContent } from '../canvas/canvasContent';
import { CanvasPage } from '../canvas/rendering/CanvasPage';

const RENDER_TIMEOUT_MS = 20_000;

interface HiddenPageProps {
  content: CanvasContent;
  /** The least width in physical pixels. */
  widthPx: number;
  /** Called once the page is laid out and shows every image. */
  onReady(view: View): void;
  onFailure(error: Error): void;
}

/** A page that is mounted only to be captured. An opaque later sibling must cover it. */
export function HiddenPage({ content, widthPx, onReady, onFailure }: HiddenPageProps): ReactNode {
  const viewRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [hasImages, setHasImages] = useState(false);
  // The page is laid out at full size, because Android enlarges a capture by stretching its pixels.
  // An even width gives a whole height.
  const width = 2 * Math.ceil(widthPx / PixelRatio.get() / 2);

  useEffect(() => {
    if (isLaidOut && hasImages && viewRef.current) {
      onReady(viewRef.current);
      return;
    }
    const timer = setTimeout(
      () => onFailure(new Error(`the page did not render within ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [hasImages, isLaidOut, onFailure, onReady]);

  return (
    <View aria-hidden style={styles.clip}>
      <View
        ref={viewRef}
        testID="hidden-page"
        collapsable={false}
        onLayout={() => setIsLaidOut(true)}
        style={{ width }}
      >
        <CanvasPage
          content={content}
          width={width}
          onImagesDisplayed={() => setHasImages(true)}
          onImageError={() =>
            onFailure(
              new UserFacingError('A photo on this page can’t be shown. Remove it and try again.'),
            )
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
