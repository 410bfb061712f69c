import { layOutImage } from './elementLayout';
import { updatePayload, type CanvasElement } from './elements';
import { PAGE_RECT, resizeFrame } from './geometry';
import { measureWrappedWidth } from './textLayout';

export type TextualElement = CanvasElement<'text' | 'callout' | 'linedPanel' | 'image'>;

export function isTextual(element: CanvasElement): element is TextualElement {
  return element.kind === 'image' || 'text' in element.payload;
}

export function getElementText(element: TextualElement): string {
  return element.kind === 'image' ? element.payload.caption : element.payload.text;
}

/** A caption extends its photo's frame downwards, and free text widens up to the page's edge. */
export function setElementText(element: TextualElement, text: string): CanvasElement {
  switch (element.kind) {
    case 'image': {
      const image = updatePayload(element, { caption: text });
      const addedHeight = layOutImage(image).footerHeight - layOutImage(element).footerHeight;
      return { ...image, ...resizeFrame(image, { width: image.width, height: image.height + addedHeight }) };
    }
    case 'text': {
      const maxWidth = Math.max(element.width, PAGE_RECT.width - element.x);
      const width = measureWrappedWidth(text, element.payload.fontSize, maxWidth);
      return { ...updatePayload(element, { text }), ...resizeFrame(element, { width, height: element.height }) };
    }
    default:
      return updatePayload(element, { text });
  }
}
