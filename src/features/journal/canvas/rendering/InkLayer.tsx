import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { shallow } from 'zustand/shallow';
import type { Chunk } from '../model/document';
import { getInkPaths } from './inkPaths';
import { PageSvg, type PageProjection } from './PageSvg';

const InkChunk = memo(function InkChunk({ chunk }: { chunk: Chunk }): ReactNode {
  return getInkPaths(chunk.elements).map(({ data, style }, index) => (
    <Path
      key={index}
      testID="ink"
      d={data}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...style}
    />
  ));
});

interface InkLayerProps {
  chunks: readonly Chunk[];
  projection: PageProjection;
}

/** Draws the ink of `chunks` in one `Svg`. Android redraws all of it when any chunk changes. */
export const InkLayer = memo(
  function InkLayer({ chunks, projection }: InkLayerProps): ReactNode {
    return (
      chunks.length > 0 && (
        <PageSvg projection={projection}>
          {chunks.map(chunk => (
            <InkChunk key={chunk.index} chunk={chunk} />
          ))}
        </PageSvg>
      )
    );
  },
  (previous, next) =>
    previous.projection === next.projection && shallow(previous.chunks, next.chunks),
);
