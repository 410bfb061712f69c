import type { ProgressListener } from '../../../services/zipArchives';

/** Returns listeners for two consecutive steps, of which the first takes `firstShare` of the whole. */
export function splitProgress(
  onProgress: ProgressListener,
  firstShare: number,
): [ProgressListener, ProgressListener] {
  return [
    fraction => onProgress(fraction * firstShare),
    fraction => onProgress(firstShare + fraction * (1 - firstShare)),
  ];
}
