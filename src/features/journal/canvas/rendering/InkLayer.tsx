import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { shallow } from 'zustand/shallow';
import { listElements, type Chunk } from '../model/document';
import { batchInkPaths, getInkPaths, ROUND_ENDS, type InkPath } from './inkPaths';
import { PageSvg, type PageProjection } from './PageSvg';

const InkPathView = memo(function InkPathView({
  data,
  style,
}: Pick<InkPath, 'data' | 'style'>): ReactNode {
  return <Path testID="ink" d={data} {...ROUND_ENDS} {...style} />;
});

export function renderInkPaths(paths: readonly InkPath[]): ReactNode {
  return paths.map(({ key, data, style }) => <InkPathView key={key} data={data} style={style} />);
}

/** Apart from the `Svg`, so that a pinch does not join the paths again. */
const BatchedInk = memo(
  function BatchedInk({ chunks }: { chunks: readonly Chunk[] }): ReactNode {
    return renderInkPaths(batchInkPaths(getInkPaths(listElements(chunks))));
  },
  (previous, next) => shallow(previous.chunks, next.chunks),
);

interface InkLayerProps {
  chunks: readonly Chunk[];
  projection: PageProjection;
}

/** Draws the ink of `chunks` in one `Svg`. Android redraws all of it when any chunk changes. */
export function InkLayer({ chunks, projection }: InkLayerProps): ReactNode {
  return (
    chunks.length > 0 && (
      <PageSvg projection={projection}>
        <BatchedInk chunks={chunks} />
      </PageSvg>
    )
  );
}
