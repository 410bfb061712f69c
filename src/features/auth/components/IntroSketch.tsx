import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G, Path, Rect, Svg, Text } from 'react-native-svg';
import { canvasColors, fonts, photoColors } from '../../../theme/tokens';

const CHECKLIST_LINES = [
  { text: 'tent + stakes', isDone: true },
  { text: 'water filter', isDone: true },
  { text: 'mail resupply box', isDone: false },
];

function Sketch({ children }: { children: ReactNode }): ReactNode {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 270"
      preserveAspectRatio="xMidYMax meet"
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeWidth={2.2} strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

/** A camp and a dotted trail, drawn over the first card's photo. */
export function TrailSketch(): ReactNode {
  return (
    <Sketch>
      <Text
        x={26}
        y={44}
        transform="rotate(-6 26 44)"
        fill={photoColors.ink}
        fontFamily={fonts.handwriting}
        fontSize={28}
      >
        tonight’s camp
      </Text>
      <Path d="M62 58C42 76 42 108 56 132M44 126l12 7 2-14" stroke={photoColors.ink} />
      <G stroke={photoColors.foreground}>
        <Path d="M71 143l-23 36h38l-23-36M60 179l7-12 7 12" />
        <Path
          d="M80 184c22 10-4 26 14 38s58 0 80 10 14 26 52 30 70 0 102-6"
          strokeWidth={3}
          strokeDasharray="1 8"
        />
        <Circle cx={338} cy={254} r={5} strokeWidth={3} />
      </G>
    </Sketch>
  );
}

/** A handwritten packing list, drawn over the second card's photo. */
export function ChecklistSketch(): ReactNode {
  const { inks, panelLines, paper } = canvasColors;
  return (
    <Sketch>
      <G transform="translate(84 50) rotate(-4)">
        <Rect width={222} height={186} rx={8} fill={paper} />
        <Rect x={76} y={-11} width={70} height={22} fill={inks.yellow} opacity={0.85} />
        <Text x={20} y={44} fill={inks.blue} fontFamily={fonts.handwriting} fontSize={28}>
          by Friday
        </Text>
        {CHECKLIST_LINES.map(({ text, isDone }, index) => (
          <G key={text} transform={`translate(20 ${64 + index * 36})`}>
            <Path d="M0 27h182" stroke={panelLines.blue} strokeWidth={1} />
            <Rect y={2} width={17} height={17} rx={4} stroke={inks.graphite} strokeWidth={1.8} />
            {isDone && <Path d="M3 9l6 6L22 -2" stroke={inks.green} strokeWidth={3} />}
            <Text
              x={30}
              y={19}
              fill={isDone ? inks.graphite : inks.rust}
              fontFamily={fonts.handwriting}
              fontSize={24}
            >
              {text}
            </Text>
          </G>
        ))}
      </G>
    </Sketch>
  );
}
