// GPS elevation jitters by several metres. Summed point by point, a flat walk climbs a mountain,
// so readings are averaged over a distance, and a change counts only once it passes a threshold.
const SMOOTHING_RADIUS_METERS = 50;
const MIN_ELEVATION_CHANGE_METERS = 5;

export interface ElevationReading {
  /** The distance from the start of the track. */
  positionMeters: number;
  elevationMeters: number;
}

export interface ElevationChange {
  ascentMeters: number;
  descentMeters: number;
}

/** A reading with the ascent and descent since the start of the track. */
export type ElevationSample = ElevationReading & ElevationChange;

export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

function smoothElevations(readings: readonly ElevationReading[]): number[] {
  let startIndex = 0;
  let endIndex = 0;
  let windowSum = 0;

  return readings.map(({ positionMeters }) => {
    let next = readings[endIndex];
    while (next && next.positionMeters <= positionMeters + SMOOTHING_RADIUS_METERS) {
      windowSum += next.elevationMeters;
      endIndex += 1;
      next = readings[endIndex];
    }
    let first = readings[startIndex];
    while (first && first.positionMeters < positionMeters - SMOOTHING_RADIUS_METERS) {
      windowSum -= first.elevationMeters;
      startIndex += 1;
      first = readings[startIndex];
    }
    return windowSum / (endIndex - startIndex);
  });
}

export function buildElevationSamples(readings: readonly ElevationReading[]): ElevationSample[] {
  const smoothedElevations = smoothElevations(readings);
  let referenceMeters = smoothedElevations[0] ?? 0;
  let ascentMeters = 0;
  let descentMeters = 0;

  return readings.map(({ positionMeters, elevationMeters }, index) => {
    const changeMeters = (smoothedElevations[index] ?? elevationMeters) - referenceMeters;
    if (Math.abs(changeMeters) >= MIN_ELEVATION_CHANGE_METERS) {
      ascentMeters += Math.max(0, changeMeters);
      descentMeters += Math.max(0, -changeMeters);
      referenceMeters += changeMeters;
    }
    return { positionMeters, elevationMeters, ascentMeters, descentMeters };
  });
}

/** Interpolates `samples`, which must not be empty. Beyond either end, the end's values apply. */
export function getSampleAt(
  samples: readonly ElevationSample[],
  positionMeters: number,
): ElevationSample {
  let lowIndex = 0;
  let highIndex = samples.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((samples[middleIndex]?.positionMeters ?? 0) <= positionMeters) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex;
    }
  }

  const low = samples[lowIndex];
  const high = samples[highIndex];
  if (!low || !high) {
    throw new Error('samples must not be empty');
  }
  const ratio = (positionMeters - low.positionMeters) / (high.positionMeters - low.positionMeters);
  const fraction = ratio > 0 ? Math.min(1, ratio) : 0;
  return {
    positionMeters,
    elevationMeters: interpolateLinear(low.elevationMeters, high.elevationMeters, fraction),
    ascentMeters: interpolateLinear(low.ascentMeters, high.ascentMeters, fraction),
    descentMeters: interpolateLinear(low.descentMeters, high.descentMeters, fraction),
  };
}
