import { clamp } from '../../../../utils/clamp';
import type { ElementDraft } from './elements';
import { convertFromLocal, getFramePoint, rotatePoint, type Frame, type Point } from './geometry';
import { formatPoint, getPolygonPath, getPolylinePath } from './pathData';

// SVG path data in page units. The renderers and the live preview of a gesture both use it.

const STAR_POINT_COUNT = 5;
const STAR_INNER_RADIUS_RATIO = 0.47;
const CALLOUT_CORNER_RADIUS = 14;
const CALLOUT_TAIL_HALF_WIDTH = 10;

export type ShapeDraft = ElementDraft<'rulerLine' | 'arrow' | 'star' | 'callout'>;

function getLinePath(line: Frame): string {
  'worklet';
  return getPolylinePath([getFramePoint(line, -1, 0), getFramePoint(line, 1, 0)]);
}

function getArrowPath(arrow: ElementDraft<'arrow'>): string {
  'worklet';
  const tipX = arrow.width / 2;
  const headLength = Math.min(9 + 1.6 * arrow.payload.strokeWidth, tipX);
  const head = [
    { x: tipX - headLength, y: -0.7 * headLength },
    { x: tipX, y: 0 },
    { x: tipX - headLength, y: 0.7 * headLength },
  ];
  return getLinePath(arrow) + getPolylinePath(head.map(point => convertFromLocal(arrow, point)));
}

function getStarPath(star: Frame): string {
  'worklet';
  const vertices = Array.from({ length: 2 * STAR_POINT_COUNT }, (_, index) => {
    const radius = (star.width / 2) * (index % 2 === 0 ? 1 : STAR_INNER_RADIUS_RATIO);
    return rotatePoint({ x: 0, y: -radius }, (index * 180) / STAR_POINT_COUNT);
  });
  return getPolygonPath(vertices.map(vertex => convertFromLocal(star, vertex)));
}

export function getCalloutCornerRadius({ width, height }: Frame): number {
  'worklet';
  return Math.min(CALLOUT_CORNER_RADIUS, width / 3, height / 3);
}

/** Returns the same rectangle as a frame whose top edge is side `sideIndex`, clockwise from the top. */
function getSideFrame(frame: Frame, sideIndex: number): Frame {
  'worklet';
  const inset = sideIndex % 2 === 0 ? 0 : (frame.width - frame.height) / 2;
  return {
    x: frame.x + inset,
    y: frame.y - inset,
    width: frame.width - 2 * inset,
    height: frame.height + 2 * inset,
    rotation: frame.rotation + 90 * sideIndex,
  };
}

/** Returns the side that faces the tip, and the tail's vertices: none when the tip is inside the body. */
export function getCalloutTail(callout: ElementDraft<'callout'>): {
  sideIndex: number;
  vertices: Point[];
} {
  'worklet';
  const { width, height, payload } = callout;
  const { x, y } = payload.tail;
  const sideDistances = [-y - height / 2, x - width / 2, y - height / 2, -x - width / 2];
  const tailLength = Math.max(...sideDistances);
  const sideIndex = sideDistances.indexOf(tailLength);
  if (tailLength <= 0) {
    return { sideIndex, vertices: [] };
  }

  const side = getSideFrame(callout, sideIndex);
  const tip = rotatePoint(payload.tail, -90 * sideIndex);
  const straightExtent = side.width / 2 - getCalloutCornerRadius(callout);
  const halfWidth = Math.min(CALLOUT_TAIL_HALF_WIDTH, straightExtent);
  const baseX = clamp(tip.x / 2, halfWidth - straightExtent, straightExtent - halfWidth);
  const baseY = -side.height / 2;
  const vertices = [{ x: baseX - halfWidth, y: baseY }, tip, { x: baseX + halfWidth, y: baseY }];
  return { sideIndex, vertices: vertices.map(vertex => convertFromLocal(side, vertex)) };
}

function getCalloutPath(callout: ElementDraft<'callout'>): string {
  'worklet';
  const radius = getCalloutCornerRadius(callout);
  const tail = getCalloutTail(callout);
  const sidePaths = [0, 1, 2, 3].map(sideIndex => {
    const side = getSideFrame(callout, sideIndex);
    const [right, top] = [side.width / 2, -side.height / 2];
    const edge = [
      convertFromLocal(side, { x: radius - right, y: top }),
      ...(sideIndex === tail.sideIndex ? tail.vertices : []),
      convertFromLocal(side, { x: right - radius, y: top }),
    ];
    const radii = formatPoint({ x: radius, y: radius });
    const cornerEnd = formatPoint(convertFromLocal(side, { x: right, y: top + radius }));
    return `${edge.map(formatPoint).join('L')}A${radii} 0 0 1 ${cornerEnd}`;
  });
  return `M${sidePaths.join('L')}Z`;
}

export function getShapePath(shape: ShapeDraft): string {
  'worklet';
  switch (shape.kind) {
    case 'rulerLine':
      return getLinePath(shape);
    case 'arrow':
      return getArrowPath(shape);
    case 'star':
      return getStarPath(shape);
    case 'callout':
      return getCalloutPath(shape);
  }
}
