import type { ReactElement } from 'react';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Dot } from '@/components/Dot';
import { Moon } from '@/components/moon/Moon';
import { Touch } from '@/components/Touch';
import { emotionLabel } from '@/helpers/journal/emotions';
import { primaryEmotionOf } from '@/helpers/journal/entries';
import { excerptOf } from '@/helpers/journal/excerpt';
import { phaseLabel } from '@/helpers/sky/moon';
import { capitalise } from '@/helpers/text/words';
import { formatDay } from '@/helpers/time/format';
import { emotionColors } from '@/theme/colors';
import type { Entry } from '@/types/entry';

import { Marked } from './Marked';

interface EntryRowProps {
  entry: Entry;
  datePattern?: string;
  terms?: readonly string[];
  /** Says that this is not a saved entry. */
  badge?: string;
  isSelected?: boolean;
  onOpen: (id: string) => void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  datePattern = 'D MMM YYYY',
  terms = [],
  badge,
  isSelected,
  onOpen,
}: EntryRowProps): ReactElement {
  const { id, title, body, entryAt, phaseAngle, phaseName, moonSign } = entry;
  const emotion = primaryEmotionOf(entry);
  const excerpt =
    excerptOf(body, terms) || entry.emotions.map(emotionLabel).join(', ');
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
        {title.trim() ? (
          <AppText variant="label" numberOfLines={2}>
            <Marked text={title} terms={terms} />
          </AppText>
        ) : null}
        {excerpt ? (
          <AppText variant="small" tone="soft" numberOfLines={2}>
            <Marked text={excerpt} terms={terms} />
          </AppText>
        ) : null}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1">
          <AppText variant="caption" tone="muted" className="shrink">
            {`${formatDay(entryAt, datePattern)} · ${phaseLabel(phaseName)} · ${moonSign}`}
          </AppText>
          {emotion && (
            <View className="flex-row items-center gap-1.5">
              <Dot color={emotionColors[emotion]} />
              <AppText variant="caption" tone="muted">
                {capitalise(emotion)}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </Touch>
  );
});
