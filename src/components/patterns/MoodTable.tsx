import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import type { Tally } from '@/helpers/insights/tally';
import { capitalise, countEntries, formatNumber } from '@/helpers/text/words';
import { emotionColors } from '@/theme/colors';
import type { Emotion } from '@/types/entry';
import { EMOTIONS } from '@/types/entry';

const sumOf = (
  { counts }: Tally<string>,
  emotions: readonly Emotion[],
): number => emotions.reduce((sum, emotion) => sum + counts[emotion], 0);

interface MoodRowProps {
  tally: Tally<string>;
  /** The count that fills a bar. */
  scale: number;
}

const MoodRow = ({ tally, scale }: MoodRowProps): ReactElement => {
  const { name, size, counts } = tally;
  const recorded = EMOTIONS.filter((emotion) => counts[emotion]).sort(
    (a, b) => counts[b] - counts[a],
  );
  return (
    <View accessible className="gap-1.5 py-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="action">{name}</AppText>
        <AppText variant="caption" tone="muted">
          {countEntries(size)}
        </AppText>
      </View>
      <View aria-hidden className="overflow-hidden rounded-full bg-raised">
        <Svg width="100%" height={10}>
          {recorded.map((emotion, index) => (
            <Rect
              key={emotion}
              x={`${(100 * sumOf(tally, recorded.slice(0, index))) / scale}%`}
              width={`${(100 * counts[emotion]) / scale}%`}
              height={10}
              fill={emotionColors[emotion]}
            />
          ))}
        </Svg>
      </View>
      {recorded.length > 0 && (
        <AppText variant="caption" tone="muted">
          {recorded
            .map(
              (emotion) =>
                `${capitalise(emotion)}\u00a0${formatNumber(counts[emotion])}`,
            )
            .join(' · ')}
        </AppText>
      )}
    </View>
  );
};

interface MoodTableProps {
  title: string;
  tallies: readonly Tally<string>[];
}

export const MoodTable = ({ title, tallies }: MoodTableProps): ReactElement => {
  const scale = Math.max(...tallies.map((tally) => sumOf(tally, EMOTIONS)));
  return (
    <Section title={title}>
      {tallies.map((tally) => (
        <MoodRow key={tally.name} tally={tally} scale={scale} />
      ))}
    </Section>
  );
};
