import type { ReactElement } from 'react';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Moon } from '@/components/moon/Moon';
import { Touch } from '@/components/Touch';
import { intentionOf } from '@/helpers/inspiration/intention';
import { cycleLabel, cycleOn, cycleSummary } from '@/helpers/journal/cycles';
import { entriesDated } from '@/helpers/journal/order';
import type { Entry } from '@/types/entry';
import type { DateRange } from '@/types/search';

interface CycleHeadingProps {
  /** Any day of the cycle. */
  day: string;
  /** The entries that are counted. The intention is looked for in the whole journal. */
  listed: readonly Entry[];
  journal: readonly Entry[];
  onChoose: (dates: DateRange) => void;
}

export const CycleHeading = memo(function CycleHeading({
  day,
  listed,
  journal,
  onChoose,
}: CycleHeadingProps): ReactElement {
  const cycle = cycleOn(day);
  const label = cycleLabel(cycle);
  const intention = intentionOf(journal, cycle);
  return (
    <View role="heading" aria-level={2}>
      <Touch
        accessibilityHint="Shows only this cycle"
        onPress={() => onChoose({ ...cycle, label })}
        className="flex-row gap-2.5 rounded-lg py-2.5"
      >
        <View className="pt-[3px]">
          <Moon phaseAngle={0} size={18} />
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText variant="action" className="shrink py-0.5">
              {label}
            </AppText>
            <AppText variant="caption" tone="muted" className="shrink">
              {cycleSummary(entriesDated(listed, cycle.from, cycle.to))}
            </AppText>
          </View>
          {intention && (
            <AppText
              variant="small"
              tone="quote"
              numberOfLines={2}
              className="italic"
            >
              {intention.text}
            </AppText>
          )}
        </View>
      </Touch>
    </View>
  );
});
