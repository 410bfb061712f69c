import { pipeline, type Transform } from 'node:stream';

/** Returns the output of `transform`. Iterating it throws the error of either stream. */
export function pipeThrough<Output>(
  source: AsyncIterable<Buffer | string>,
  transform: Transform,
): AsyncIterable<Output> {
  // The pipeline destroys `transform` with any error, so its callback has nothing to do.
  return pipeline(source, transform, () => {});
}
