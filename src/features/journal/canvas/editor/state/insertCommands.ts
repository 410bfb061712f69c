import type { MediaAsset } from '../../../../../database/schema/mediaAssets';
import { findFreeCenter } from '../../model/arrangement';
import { createImage, createLinedPanel } from '../../model/createElements';
import type { ElementDraft } from '../../model/elements';
import { createFrame, ORIGIN, PAGE_RECT } from '../../model/geometry';
import { insertElements } from './editCommands';
import { listPageElements, type Editor } from './editor';

const IMAGE_LONG_SIDE = 190;
/** A narrower image is cropped: at `IMAGE_LONG_SIDE` its border would leave no width for it. */
const MIN_IMAGE_ASPECT_RATIO = 0.4;
const IMAGE_TILT_DEGREES = 3;
const PANEL_SIZE = { width: 200, height: 176 };

function moveToFreeSpace(editor: Editor, draft: ElementDraft): ElementDraft {
  return { ...draft, ...createFrame(findFreeCenter(listPageElements(editor), draft), draft) };
}

export function insertImage(editor: Editor, media: MediaAsset): void {
  const croppedHeight = Math.min(media.height, media.width / MIN_IMAGE_ASPECT_RATIO);
  const width = IMAGE_LONG_SIDE * Math.min(media.width / croppedHeight, 1);
  const image = moveToFreeSpace(
    editor,
    createImage({ ...media, height: croppedHeight }, ORIGIN, width, { caption: media.caption }),
  );
  const isOnLeftHalf = image.x + width / 2 < PAGE_RECT.width / 2;
  insertElements(editor, [
    { ...image, rotation: isOnLeftHalf ? -IMAGE_TILT_DEGREES : IMAGE_TILT_DEGREES },
  ]);
}

export function insertLinedPanel(editor: Editor): void {
  insertElements(editor, [moveToFreeSpace(editor, createLinedPanel({ ...ORIGIN, ...PANEL_SIZE }))]);
}
