import type { ReactElement } from 'react';
import { View } from 'react-native';

import { changeMoment } from '@/actions/editor/edits.actions';
import { MomentPicker } from '@/components/editor/MomentPicker';
import { MoonLine } from '@/components/moon/MoonLine';
import { Touch } from '@/components/Touch';
import { moonSummary } from '@/helpers/sky/moonText';
import { formatMoment } from '@/helpers/time/format';
import { useDraftMoment } from '@/hooks/useDraft';
import { useHour12 } from '@/hooks/usePreferences';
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
      <View className="px-3.5 py-2">
        <MoonLine
          phaseAngle={moment.phaseAngle}
          label={moonSummary(moment)}
          detail={time}
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
        />
        {/* Over the text rather than around it, so that screen readers get both. */}
        <Touch
          aria-label="Date and time"
          aria-expanded={isOpen}
          onPress={onToggle}
          className="absolute inset-0 rounded-lg active:bg-page/40"
        />
      </View>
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
