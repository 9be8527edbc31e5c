import type { ReactElement } from 'react';
import { View } from 'react-native';

import { changeMoment } from '@/actions/writing.actions';
import { MomentPicker } from '@/components/editor/MomentPicker';
import { MoonRow } from '@/components/moon/MoonRow';
import { moonSummary } from '@/helpers/sky/moonText';
import { formatMoment } from '@/helpers/time/format';
import { useDraftMoment } from '@/hooks/useDraft';
import { useHour12 } from '@/hooks/useHour12';
import { useEditorStore } from '@/stores/editor.store';

interface MoonBarProps {
  isOpen: boolean;
  onToggle: () => void;
}

/** The entry's time and its Moon. It opens in place, so the Moon is seen to follow the date. */
export const MoonBar = ({ isOpen, onToggle }: MoonBarProps): ReactElement => {
  const moment = useDraftMoment();
  const problem = useEditorStore((state) => state.dateProblem);
  const time = formatMoment(moment.entryAt, 'ddd D MMM YYYY', useHour12());
  return (
    <View className="rounded-lg bg-panel">
      <MoonRow
        phaseAngle={moment.phaseAngle}
        label={moonSummary(moment)}
        detail={time}
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-label="Date and time"
        accessibilityHint={`${time}. ${moonSummary(moment)}`}
        aria-expanded={isOpen}
        onPress={onToggle}
        className="rounded-lg px-3.5 py-2"
      />
      {isOpen && (
        <View className="gap-2 border-t border-line px-3.5 py-3">
          <MomentPicker
            entryAt={moment.entryAt}
            problem={problem}
            onChange={changeMoment}
          />
        </View>
      )}
    </View>
  );
};
