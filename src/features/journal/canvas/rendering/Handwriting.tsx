import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fonts } from '../../../../theme/tokens';
import type { TextBlock } from '../model/elementLayout';

interface HandwritingProps {
  block: TextBlock;
  /** The width at which `block` was wrapped, in page units. */
  width: number;
  color: string;
  scale: number;
  align?: 'left' | 'center';
}

export function Handwriting({
  block,
  width,
  color,
  scale,
  align = 'left',
}: HandwritingProps): ReactNode {
  // The lines are already wrapped. The extra width keeps the platform from wrapping them again,
  // and from clipping Caveat's slanted letters.
  const extraWidth = (width / 2 + block.fontSize) * scale;
  const style = {
    width: width * scale + extraWidth,
    marginLeft: align === 'center' ? -extraWidth / 2 : 0,
    fontSize: block.fontSize * scale,
    lineHeight: block.lineHeight * scale,
    height: block.lineHeight * scale,
    textAlign: align,
    color,
  };
  // Android rounds a line's height up to whole pixels, which would move later lines off their rules.
  return block.lines.map((line, index) => (
    <Text key={index} allowFontScaling={false} style={[styles.line, style]}>
      {line}
    </Text>
  ));
}

const styles = StyleSheet.create({
  line: { fontFamily: fonts.handwriting, includeFontPadding: false },
});
