import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { StoredImage } from '../../../../components/common/StoredImage';
import type { Canvas } from '../../../../database/schema/canvases';
import { canvasColors } from '../../../../theme/tokens';
import { PAGE_RECT } from '../model/geometry';
import { getDotsPath } from '../model/pathData';
import { NightSky } from './NightSky';
import { BACKGROUND_IMAGE_ID, usePageResources } from './PageResources';
import { PageSvg, type PageProjection } from './PageSvg';

const DOT_SPACING = 18;

function listDotOffsets(length: number): number[] {
  return Array.from({ length: length / DOT_SPACING - 1 }, (_, index) => (index + 1) * DOT_SPACING);
}

const DOT_GRID_PATH = getDotsPath(
  listDotOffsets(PAGE_RECT.height).flatMap(y =>
    listDotOffsets(PAGE_RECT.width).map(x => ({ x, y })),
  ),
);

export function getBackgroundImagePath(canvas: Canvas): string | null {
  return canvas.backgroundType === 'canvas' ? canvas.backgroundPath : null;
}

interface PageBackgroundProps {
  canvas: Canvas;
  projection: PageProjection;
}

/** Draws what lies between the paper and the elements. */
export const PageBackground = memo(function PageBackground({
  canvas,
  projection,
}: PageBackgroundProps): ReactNode {
  const { onImageDisplay, onImageError } = usePageResources();
  const imagePath = getBackgroundImagePath(canvas);

  return (
    <>
      {canvas.backgroundType === 'nightSky' && <NightSky projection={projection} />}
      {imagePath !== null && (
        <StoredImage
          path={imagePath}
          accessibilityLabel="Moments page background"
          onDisplay={() => onImageDisplay?.(BACKGROUND_IMAGE_ID)}
          onError={() => onImageError?.()}
          style={StyleSheet.absoluteFill}
        />
      )}
      {canvas.type === 'moments' && canvas.dotGrid && (
        <PageSvg projection={projection}>
          <Path
            testID="dot-grid"
            d={DOT_GRID_PATH}
            stroke={canvasColors.dots}
            strokeWidth={1.7}
            strokeLinecap="round"
          />
        </PageSvg>
      )}
    </>
  );
});
