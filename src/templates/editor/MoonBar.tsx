import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  changeMoment,
  moveToLastNight,
  showDatePanel,
} from '@/actions/editor/moment.actions';
import { Captioned } from '@/components/Captioned';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { MomentPicker } from '@/components/editor/MomentPicker';
import { MoonLine } from '@/components/moon/MoonLine';
import { phaseLabel } from '@/helpers/sky/moon';
import { moonSummary } from '@/helpers/sky/moonText';
import { formatMoment } from '@/helpers/time/format';
import { useDraft, useDraftMoment, useOffersLastNight } from '@/hooks/useDraft';
import { useIsNarrow } from '@/hooks/useLayout';
import { useHour12 } from '@/hooks/usePreferences';
import { useEditorStore } from '@/stores/editor.store';

const Summary = (): ReactElement => {
  const moment = useDraftMoment();
  const isOpen = useEditorStore((state) => state.isDatePanelOpen);
  const offersLastNight = useOffersLastNight();
  const isTight = useIsNarrow() && offersLastNight;
  const time = formatMoment(
    moment.entryAt,
    isTight ? 'ddd D MMM' : 'ddd D MMM YYYY',
    useHour12(),
  );

  return (
    <View className="justify-center">
      <Captioned
        aria-label="Date and time"
        aria-expanded={isOpen}
        onPress={() => showDatePanel(!isOpen)}
        className="py-2 pl-3.5 pr-2.5"
      >
        <MoonLine
          phaseAngle={moment.phaseAngle}
          label={isTight ? phaseLabel(moment.phaseName) : moonSummary(moment)}
          detail={time}
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
        >
          {offersLastNight && <View className="w-[4.5rem]" />}
        </MoonLine>
      </Captioned>
      {/* A sibling, since it must lie above the bar's own control. */}
      {offersLastNight && (
        <View className="absolute right-9">
          <Chip label="Last night" onPress={moveToLastNight} />
        </View>
      )}
    </View>
  );
};

interface MoonBarProps {
  /** The Moon is in the header, so only the open panel shows. */
  isCompact: boolean;
}

/** The entry's time and its Moon. It opens in place, so the Moon is seen to follow the date. */
export const MoonBar = ({ isCompact }: MoonBarProps): ReactElement | null => {
  const entryAt = useDraft((draft) => draft.entryAt);
  const isOpen = useEditorStore((state) => state.isDatePanelOpen);
  const problem = useEditorStore((state) => state.dateProblem);
  if (isCompact && !isOpen) return null;

  return (
    <View className="rounded-lg bg-panel">
      {!isCompact && <Summary />}
      {isOpen && (
        <View
          className={`gap-2 px-3.5 pb-3 pt-1 ${isCompact ? '' : 'border-t border-line'}`}
        >
          <ChipRow>
            <Chip label="Last night" onPress={moveToLastNight} />
          </ChipRow>
          <MomentPicker
            entryAt={entryAt}
            problem={problem}
            onChange={changeMoment}
          />
        </View>
      )}
    </View>
  );
};
