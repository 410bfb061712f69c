import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import type { Rect } from '../model/geometry';

export interface PageProjection {
  /** Points per page unit. */
  scale: number;
  /** The part of the page that is on screen, in page units. */
  visibleRect: Rect;
}

interface PageSvgProps {
  projection: PageProjection;
  /** SVG elements in page units. */
  children: ReactNode;
}

/** Covers only the visible part of the page, because Android allocates a bitmap of the view's size. */
export function PageSvg({ projection, children }: PageSvgProps): ReactNode {
  const { scale, visibleRect } = projection;
  const { x, y, width, height } = visibleRect;
  const layout = { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
  return (
    <View aria-hidden style={[styles.layer, layout]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${x} ${y} ${width} ${height}`}
        preserveAspectRatio="none"
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
