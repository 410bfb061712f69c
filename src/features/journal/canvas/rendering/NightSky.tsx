import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useServices } from '../../../../services/ServicesContext';
import { canvasColors } from '../../../../theme/tokens';
import { PAGE_RECT } from '../model/geometry';
import { getDotsPath } from '../model/pathData';
import { PageSvg, type PageProjection } from './PageSvg';

const { nightSky, inks } = canvasColors;
const GRADIENT_LOCATIONS = [0, 0.5, 0.8, 1];
const STAR_FIELD_HEIGHT = 450;

/** The fractional parts of `index² × irrational` scatter like random numbers, and never change. */
function getStarFieldPath(firstIndex: number, starCount: number): string {
  const squares = Array.from({ length: starCount }, (_, index) => (firstIndex + index) ** 2);
  return getDotsPath(
    squares.map(square => ({
      x: ((square * Math.SQRT2) % 1) * PAGE_RECT.width,
      y: ((square * Math.E) % 1) * STAR_FIELD_HEIGHT,
    })),
  );
}

/** A fir of three tiers with its tip at `x`, `y`. */
function getFirPath(x: number, y: number, height: number): string {
  const tiers = [0, 1, 2].map(index => {
    const halfWidth = height * (0.16 + 0.06 * index);
    return `M${x} ${y + 0.24 * height * index}l${halfWidth} ${0.5 * height}h${-2 * halfWidth}Z`;
  });
  return tiers.join('');
}

const STAR_FIELDS = [
  { d: getStarFieldPath(1, 80), strokeWidth: 0.9, strokeOpacity: 0.45 },
  { d: getStarFieldPath(101, 36), strokeWidth: 1.5, strokeOpacity: 0.55 },
  { d: getStarFieldPath(201, 18), strokeWidth: 2.4, strokeOpacity: 0.5 },
];
const RIDGE_PATH =
  'M0 492L36 474L60 482L104 448L122 454L158 417L171 421L184 417L224 459L238 451L282 487L316 473L360 492V540H0Z';
const SNOW_PATH =
  'M139 436.5L158 417L171 421L184 417L206 440L190 435L182 444L171 432L161 444L152 433Z';
const FOREGROUND_PATH = 'M0 513Q45 503 110 510T240 508T360 511V540H0Z';
const FIRS_PATH = [
  getFirPath(18, 471, 46),
  getFirPath(38, 481, 34),
  getFirPath(322, 474, 40),
  getFirPath(342, 463, 52),
].join('');
const TENT_PATH = 'M246 518L263 492L280 518Z';
const TENT_DOOR_PATH = 'M258 518L263 503L268 518Z';

export function NightSky({ projection }: { projection: PageProjection }): ReactNode {
  const { Gradient } = useServices();
  return (
    <>
      <Gradient colors={nightSky} locations={GRADIENT_LOCATIONS} />
      <PageSvg projection={projection}>
        {STAR_FIELDS.map(field => (
          <Path key={field.strokeWidth} {...field} stroke={inks.white} strokeLinecap="round" />
        ))}
        <Path d={RIDGE_PATH} fill={nightSky[1]} />
        <Path d={RIDGE_PATH} fill={nightSky[0]} fillOpacity={0.2} />
        <Path d={SNOW_PATH} fill={inks.periwinkle} fillOpacity={0.75} />
        <Path d={FIRS_PATH} fill={nightSky[0]} />
        <Path d={FOREGROUND_PATH} fill={nightSky[0]} />
        <Path d={TENT_PATH} fill={inks.yellow} />
        <Path d={TENT_DOOR_PATH} fill={inks.rust} />
      </PageSvg>
    </>
  );
}
