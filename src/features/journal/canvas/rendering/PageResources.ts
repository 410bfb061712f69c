import { createRequiredContext } from '../../../../utils/createRequiredContext';
import type { CanvasContent } from '../canvasContent';

/** What the renderers need besides the elements. `imageId` is an element's id or `BACKGROUND_IMAGE_ID`. */
export interface PageResources extends Pick<CanvasContent, 'mediaAssets' | 'linedSettings'> {
  onImageDisplay?(imageId: string): void;
  onImageError?(): void;
}

export const BACKGROUND_IMAGE_ID = 'background';

export const [PageResourcesContext, usePageResources] =
  createRequiredContext<PageResources>('PageResourcesContext');
