import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Shapes from 'lucide-react-native/icons/shapes';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '../../../components/common/StoredImage';
import type { Canvas } from '../../../database/schema/canvases';
import { createStyles } from '../../../theme/createStyles';
import { canvasColors, radii } from '../../../theme/tokens';
import { PAGE_RECT } from '../canvas/model/geometry';
import type { RefreshThumbnail } from '../hooks/useThumbnails';

interface PageThumbnailProps {
  canvas: Canvas;
  /** Called while the thumbnail is out of date, so only the pages in view are captured. */
  onRefresh: RefreshThumbnail | undefined;
}

export function PageThumbnail({ canvas, onRefresh }: PageThumbnailProps): ReactNode {
  const styles = useStyles();
  const PlaceholderIcon = canvas.type === 'moments' ? NotebookPen : Shapes;

  useEffect(() => {
    if (canvas.thumbnailRevision === canvas.revision) {
      return;
    }
    const controller = new AbortController();
    onRefresh?.(canvas, controller.signal);
    return () => controller.abort();
  }, [canvas, onRefresh]);

  return (
    <View aria-hidden style={[styles.page, canvas.backgroundType === 'nightSky' && styles.night]}>
      {canvas.thumbnailPath === null ? (
        <PlaceholderIcon color={canvasColors.dots} size={36} strokeWidth={1.5} />
      ) : (
        <StoredImage
          path={canvas.thumbnailPath}
          recyclingKey={canvas.id}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: {
    aspectRatio: PAGE_RECT.width / PAGE_RECT.height,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: canvasColors.paper,
  },
  night: { backgroundColor: canvasColors.nightSky[1] },
}));
