import type { ReactElement } from 'react';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Dot } from '@/components/Dot';
import { Moon } from '@/components/moon/Moon';
import { Touch } from '@/components/Touch';
import { headlineOf, previewOf } from '@/helpers/journal/excerpt';
import { phaseLabel } from '@/helpers/sky/moon';
import { capitalise } from '@/helpers/text/words';
import { formatDay } from '@/helpers/time/format';
import { emotionColors } from '@/theme/colors';
import type { Emotion, Entry } from '@/types/entry';
import type { Term } from '@/types/search';

import { Marked } from './Marked';

interface EntryRowProps {
  entry: Entry;
  datePattern?: string;
  terms?: readonly Term[];
  /** Named beside the primary one, where the entry records them. */
  emotions?: readonly Emotion[];
  /** Says that this is not a saved entry. */
  badge?: string;
  /** Shown when there is nothing else to show. */
  placeholder?: string;
  isSelected?: boolean;
  onOpen: (id: string) => void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  datePattern = 'D MMM YYYY',
  terms = [],
  emotions = [],
  badge,
  placeholder,
  isSelected,
  onOpen,
}: EntryRowProps): ReactElement {
  const { id, entryAt, phaseAngle, phaseName, moonSign } = entry;
  const headline = headlineOf(entry);
  const excerpt = previewOf(entry, terms) || (headline ? '' : placeholder);
  const named = entry.emotions.filter(
    ({ emotion, primary }) => primary || emotions.includes(emotion),
  );
  const edge = badge ? 'border-dashed border-handle' : 'border-line';
  return (
    <Touch
      onPress={() => onOpen(id)}
      className={`mb-2.5 flex-row items-start gap-3 rounded-lg border bg-panel p-3 ${isSelected ? 'border-link' : edge}`}
    >
      <Moon phaseAngle={phaseAngle} size={30} />
      <View className="flex-1 gap-0.5">
        {badge ? (
          <AppText variant="caption" tone="link">
            {badge}
          </AppText>
        ) : null}
        {headline ? (
          <AppText variant="label" numberOfLines={2}>
            <Marked text={headline} terms={terms} />
          </AppText>
        ) : null}
        {excerpt ? (
          <AppText variant="small" tone="soft" numberOfLines={2}>
            <Marked text={excerpt} terms={terms} />
          </AppText>
        ) : null}
        <View className="flex-row flex-wrap items-center gap-x-3 pt-1">
          <AppText variant="caption" tone="muted" className="shrink grow">
            {`${formatDay(entryAt, datePattern)} · ${phaseLabel(phaseName)} · ${moonSign}`}
          </AppText>
          {named.map(({ emotion }) => (
            <View key={emotion} className="flex-row items-center gap-1.5">
              <Dot color={emotionColors[emotion]} />
              <AppText variant="caption" tone="muted">
                {capitalise(emotion)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </Touch>
  );
});
