import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Dot } from '@/components/Dot';
import type { Course, SkyDay } from '@/helpers/sky/riseSet';
import { courseNote } from '@/helpers/sky/riseSet';
import { formatClock } from '@/helpers/time/format';
import { nearestMinute } from '@/helpers/time/nearestMinute';
import { clockOf, HOUR } from '@/helpers/time/wallTime';
import { zoneTime } from '@/helpers/time/zones';
import { useHour12 } from '@/hooks/usePreferences';
import { colors } from '@/theme/colors';

const COLORS = { Sun: colors.sun, Moon: colors.moon };
const ARROWS = { rise: '↑', set: '↓' };
const BAR = { height: 10, rx: 5 };

interface TimelineProps {
  skyDay: SkyDay;
  tz: string;
  now: number;
}

export const Timeline = ({
  skyDay: { start, end, courses },
  tz,
  now,
}: TimelineProps): ReactElement => {
  const hour12 = useHour12();
  const share = (span: number): `${number}%` =>
    `${(100 * span) / (end - start || 1)}%`;
  const clockAt = (instant: number): string =>
    formatClock(clockOf(nearestMinute(zoneTime(instant, tz))), hour12);
  const describe = (course: Course, words: typeof ARROWS): string =>
    [
      ...course.crossings.map(
        ({ kind, at }) => `${words[kind]} ${clockAt(at)}`,
      ),
      courseNote(course),
    ]
      .filter(Boolean)
      .join('  ');
  // Counted back from the day's end, since clocks mostly change before dawn.
  const ticks = [18, 12, 6].map((hours) => end - hours * HOUR);

  return (
    <View>
      <View aria-hidden className="h-16">
        <Svg width="100%" height={38}>
          {courses.map(({ body, up }, row) => (
            <G key={body} transform={`translate(0 ${5 + row * 18})`}>
              <Rect {...BAR} width="100%" fill={colors.raised} />
              {up.map(([from, to]) => (
                <Rect
                  {...BAR}
                  key={from}
                  testID={`${body} up`}
                  x={share(from - start)}
                  width={share(to - from)}
                  fill={COLORS[body]}
                />
              ))}
            </G>
          ))}
          {now >= start && now < end && (
            <Line
              x1={share(now - start)}
              x2={share(now - start)}
              y2={38}
              stroke={colors.link}
              strokeWidth={2}
              strokeDasharray="4 3"
            />
          )}
        </Svg>
        {ticks.map((tick) => (
          <AppText
            key={tick}
            isCapped
            variant="caption"
            tone="muted"
            className="absolute top-10 -ml-10 w-20 text-center"
            style={{ left: share(tick - start) }}
          >
            {clockAt(tick).replace(':00 ', ' ')}
          </AppText>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        {courses.map((course) => (
          <View
            key={course.body}
            accessible
            role="img"
            aria-label={`${course.body}: ${describe(course, { rise: 'rises', set: 'sets' })}`}
            className="max-w-full flex-row items-center gap-2"
          >
            <Dot color={COLORS[course.body]} />
            <AppText variant="caption" tone="soft">
              {course.body}
            </AppText>
            <AppText variant="caption" tone="muted" className="shrink">
              {describe(course, ARROWS)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};
