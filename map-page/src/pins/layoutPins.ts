import type { Pin, PinAppearance } from './pin';

// In CSS pixels.
const MIN_BADGE_DISTANCE = 30;
const MIN_DOT_DISTANCE = 14;
/** The room below a pin's tip that its dot takes. */
const DOT_HEIGHT = 10;
/** Between the numbers of a dense route, which would otherwise hide its whole line. */
const MIN_DENSE_BADGE_DISTANCE = 80;
const MIN_DENSE_PIN_COUNT = 50;

/** `x` and `y` are the position of the pin's tip on the page. */
export interface ProjectedPin extends Pin {
  x: number;
  y: number;
}

export interface PinLayout {
  /** Drawn as pins, most important first. A pin that has no room for its name has lost it. */
  pins: ProjectedPin[];
  /** The point of every pin, and of those that had no room for a badge. */
  dots: ProjectedPin[];
}

type MeasurePin = (appearance: PinAppearance) => { width: number; height: number };

function isNear(pin: ProjectedPin, others: readonly ProjectedPin[], distance: number): boolean {
  return others.some(other => (other.x - pin.x) ** 2 + (other.y - pin.y) ** 2 < distance ** 2);
}

function removeName(pin: ProjectedPin): ProjectedPin {
  return { ...pin, appearance: { ...pin.appearance, name: null } };
}

/** Keeps the name of each of `pins`, most important first, that then covers no other pin. */
function fitNames(pins: readonly ProjectedPin[], measurePin: MeasurePin): ProjectedPin[] {
  const createBox = (pin: ProjectedPin): { pin: ProjectedPin; width: number; height: number } => ({
    pin,
    ...measurePin(pin.appearance),
  });
  const boxes = pins.map(pin => createBox(removeName(pin)));

  pins.forEach((pin, index) => {
    const box = createBox(pin);
    const isOverlapping = boxes.some(
      (other, otherIndex) =>
        otherIndex !== index &&
        Math.abs(pin.x - other.pin.x) < (box.width + other.width) / 2 &&
        pin.y + DOT_HEIGHT > other.pin.y - other.height &&
        other.pin.y + DOT_HEIGHT > pin.y - box.height,
    );
    if (!isOverlapping) {
      boxes[index] = box;
    }
  });
  return boxes.map(box => box.pin);
}

/** Gives each of `candidates`, most important first, as much as fits: a name, a badge or a dot. */
export function layoutPins(candidates: readonly ProjectedPin[], measurePin: MeasurePin): PinLayout {
  const isDense = candidates.length >= MIN_DENSE_PIN_COUNT;
  const pins: ProjectedPin[] = [];
  for (const candidate of candidates) {
    const isOnDenseRoute = isDense && candidate.selection.type === 'waypoint';
    if (!isNear(candidate, pins, isOnDenseRoute ? MIN_DENSE_BADGE_DISTANCE : MIN_BADGE_DISTANCE)) {
      pins.push(candidate);
    }
  }
  const dots = [...pins];
  for (const candidate of candidates) {
    if (!isNear(candidate, dots, MIN_DOT_DISTANCE)) {
      dots.push(candidate);
    }
  }
  return { pins: fitNames(pins, measurePin), dots };
}
