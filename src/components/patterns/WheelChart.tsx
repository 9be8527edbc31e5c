import type { ReactElement } from 'react';
import { Fragment, memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import {
  dotPaths,
  dotWidth,
  HUB,
  pointAt,
  RIM,
} from '@/helpers/insights/wheel';
import { centreAngleOf } from '@/helpers/sky/moon';
import { colors, emotionColors } from '@/theme/colors';
import type { Entry } from '@/types/entry';
import { PHASE_NAMES } from '@/types/sky';

const HAIRLINE = 7;

const spoke = (angle: number): string => {
  const [from, to] = [HUB, RIM].map((radius) => pointAt(angle, radius));
  return `M${from.x} ${from.y}L${to.x} ${to.y}`;
};

const SECTOR_EDGES = PHASE_NAMES.map((name) =>
  spoke(centreAngleOf(name) + 180 / PHASE_NAMES.length),
).join('');

const GRID = {
  fill: 'none',
  stroke: colors.handle,
  strokeOpacity: 0.6,
  strokeWidth: HAIRLINE,
};

interface WheelChartProps {
  entries: readonly Entry[];
  /** Today's phase angle. */
  nowAngle: number;
  size: number;
}

export const WheelChart = memo(function WheelChart({
  entries,
  nowAngle,
  size,
}: WheelChartProps): ReactElement {
  const width = dotWidth(entries.length);
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-RIM} ${-RIM} ${2 * RIM} ${2 * RIM}`}
    >
      <Circle {...GRID} r={RIM - HAIRLINE} />
      <Circle {...GRID} r={(RIM + HUB) / 2} strokeDasharray="20 30" />
      <Circle {...GRID} r={HUB} />
      <Path {...GRID} d={SECTOR_EDGES} />
      <Path
        d={spoke(nowAngle)}
        stroke={colors.link}
        strokeWidth={HAIRLINE}
        strokeDasharray="24 20"
      />
      {[...dotPaths(entries)].map(([emotion, path]) => (
        <Fragment key={emotion ?? 'none'}>
          <Path
            testID={`dots-${emotion ?? 'none'}`}
            d={path}
            fill="none"
            stroke={emotion ? emotionColors[emotion] : colors.muted}
            strokeWidth={width}
            strokeLinecap="round"
          />
          {!emotion && (
            <Path
              d={path}
              fill="none"
              stroke={colors.page}
              strokeWidth={width * 0.7}
              strokeLinecap="round"
            />
          )}
        </Fragment>
      ))}
    </Svg>
  );
});
