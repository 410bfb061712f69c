import { z } from 'zod';
import { fitElement, layOutImage } from './elementLayout';
import { updatePayload, type CanvasElement } from './elements';
import { PAGE_RECT, resizeFrame } from './geometry';
import { measureWrappedWidth } from './textLayout';

const MAX_CAPTION_LENGTH = 200;
const MAX_TEXT_LENGTH = 3000;
const PAGE_MARGIN = 8;

export type TextualElement = CanvasElement<'text' | 'callout' | 'linedPanel' | 'image'>;

export function isTextual(element: CanvasElement): element is TextualElement {
  return element.kind === 'image' || 'text' in element.payload;
}

export function getElementText(element: TextualElement): string {
  return element.kind === 'image' ? element.payload.caption : element.payload.text;
}

/** A caption extends its photo's frame downwards, and free text widens up to the page's edge. */
function replaceText(element: TextualElement, text: string): CanvasElement {
  switch (element.kind) {
    case 'image': {
      const image = updatePayload(element, { caption: text });
      const addedHeight = layOutImage(image).footerHeight - layOutImage(element).footerHeight;
      return {
        ...image,
        ...resizeFrame(image, { width: image.width, height: image.height + addedHeight }),
      };
    }
    case 'text': {
      const maxWidth = Math.max(element.width, PAGE_RECT.width - PAGE_MARGIN - element.x);
      const width = measureWrappedWidth(text, element.payload.fontSize, maxWidth);
      return {
        ...updatePayload(element, { text }),
        ...resizeFrame(element, { width, height: element.height }),
      };
    }
    default:
      return updatePayload(element, { text });
  }
}

/** An element that grows past the bottom of the page moves up, and takes the page's width if it must. */
export function setElementText(
  element: TextualElement,
  text: string,
  lineSpacing: number,
): CanvasElement {
  const fittedElement = fitElement(replaceText(element, text), lineSpacing);
  if (fittedElement.height <= element.height) {
    return fittedElement;
  }
  const fullWidthFrame = {
    x: PAGE_MARGIN,
    width: PAGE_RECT.width - 2 * PAGE_MARGIN,
    height: 0,
    rotation: 0,
  };
  const isTooTall = fittedElement.kind !== 'image' && fittedElement.height > PAGE_RECT.height;
  const resizedElement = isTooTall
    ? fitElement({ ...fittedElement, ...fullWidthFrame }, lineSpacing)
    : fittedElement;
  const maxY = Math.max(PAGE_RECT.height - PAGE_MARGIN - resizedElement.height, 0);
  return { ...resizedElement, y: Math.min(resizedElement.y, maxY) };
}

export function createTextFormSchema(
  element: TextualElement,
  lineSpacing: number,
): z.ZodObject<{ text: z.ZodString }> {
  const maxLength = element.kind === 'image' ? MAX_CAPTION_LENGTH : MAX_TEXT_LENGTH;
  return z.object({
    text: z
      .string()
      .trim()
      .max(maxLength, { error: `Use at most ${maxLength} characters`, abort: true })
      .refine(
        text =>
          element.kind === 'image' ||
          setElementText(element, text, lineSpacing).height <= PAGE_RECT.height,
        'This is more than one page holds. Move the end to another page.',
      ),
  });
}
