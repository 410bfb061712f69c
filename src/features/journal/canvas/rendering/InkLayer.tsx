import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { shallow } from 'zustand/shallow';
import type { Chunk } from '../model/document';
import { getInkPaths, type InkStyle } from './inkPaths';
import { PageSvg, type PageProjection } from './PageSvg';

const InkPath = memo(function InkPath({
  data,
  style,
}: {
  data: string;
  style: InkStyle;
}): ReactNode {
  return <Path testID="ink" d={data} strokeLinecap="round" strokeLinejoin="round" {...style} />;
});

const InkChunk = memo(function InkChunk({ chunk }: { chunk: Chunk }): ReactNode {
  return getInkPaths(chunk.elements).map(({ key, data, style }) => (
    <InkPath key={key} data={data} style={style} />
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
