import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { canvasColors } from '../../../../theme/tokens';
import type { CanvasContent } from '../canvasContent';
import { createDocument, listViewElements } from '../model/document';
import { PAGE_RECT } from '../model/geometry';
import { InkLayer } from './InkLayer';
import { getBackgroundImagePath, PageBackground } from './PageBackground';
import { BACKGROUND_IMAGE_ID, PageResourcesContext, type PageResources } from './PageResources';
import { ViewLayer } from './ViewLayer';

interface CanvasPageProps {
  content: CanvasContent;
  /** In points. The height is 1.5 times the width. */
  width: number;
  /** Called when every image is on screen, or after mounting when the page has none. */
  onImagesDisplayed?(): void;
  /** Called for each image whose file cannot be loaded. A deleted photo is not a failure. */
  onImageError?(): void;
}

function listImageIds({ canvas, elements, mediaAssets }: CanvasContent): string[] {
  const elementIds = elements
    .filter(element => element.kind === 'image')
    .filter(image => mediaAssets.some(asset => asset.id === image.payload.mediaId))
    .map(image => image.id);
  return getBackgroundImagePath(canvas) === null
    ? elementIds
    : [BACKGROUND_IMAGE_ID, ...elementIds];
}

/** A whole page without controls. Give it a new `key` for each capture. */
export function CanvasPage({
  content,
  width,
  onImagesDisplayed,
  onImageError,
}: CanvasPageProps): ReactNode {
  const { canvas, elements, mediaAssets, linedSettings } = content;
  const scale = width / PAGE_RECT.width;
  const projection = useMemo(() => ({ scale, visibleRect: PAGE_RECT }), [scale]);
  const document = useMemo(() => createDocument(elements), [elements]);
  const [displayedIds, setDisplayedIds] = useState<string[]>([]);
  const isDisplayed = listImageIds(content).every(imageId => displayedIds.includes(imageId));
  const resources: PageResources = {
    mediaAssets,
    linedSettings,
    onImageDisplay: imageId => setDisplayedIds(ids => [...ids, imageId]),
    onImageError,
  };

  const notifyDisplayed = useEffectEvent(() => onImagesDisplayed?.());
  useEffect(() => {
    if (isDisplayed) {
      notifyDisplayed();
    }
  }, [isDisplayed]);

  return (
    <PageResourcesContext value={resources}>
      <View style={[styles.page, { width, height: PAGE_RECT.height * scale }]}>
        <PageBackground canvas={canvas} projection={projection} />
        <ViewLayer elements={listViewElements(document)} scale={scale} />
        <InkLayer chunks={document} projection={projection} />
      </View>
    </PageResourcesContext>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden', backgroundColor: canvasColors.paper },
});
