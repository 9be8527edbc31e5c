import type { ReactElement } from 'react';
import { View } from 'react-native';

import { showDatePanel } from '@/actions/editor/moment.actions';
import { AppText } from '@/components/AppText';
import { Captioned } from '@/components/Captioned';
import { Moon } from '@/components/moon/Moon';
import { phaseLabel } from '@/helpers/sky/moon';
import { formatDay } from '@/helpers/time/format';
import { useDraftMoment } from '@/hooks/useDraft';
import { useIsNarrow } from '@/hooks/useLayout';
import type { DraftStatus } from '@/stores/editor.store';
import { useEditorStore } from '@/stores/editor.store';

const STATUS: Record<DraftStatus, string> = {
  none: '',
  pending: 'Draft',
  stored: 'Draft saved',
  failed: 'Draft not saved',
};

interface DraftStatusTextProps {
  date?: string;
}

export const DraftStatusText = ({
  date,
}: DraftStatusTextProps): ReactElement => {
  const status = useEditorStore(({ draftStatus }) => STATUS[draftStatus]);
  return (
    <AppText isCapped variant="caption" tone="muted" numberOfLines={1}>
      {[date, status].filter(Boolean).join(' · ')}
    </AppText>
  );
};

/** The Moon bar's stand-in where room is short. It opens the date panel, and the title with it. */
export const HeaderMoon = (): ReactElement => {
  const { entryAt, phaseAngle, phaseName } = useDraftMoment();
  const isOpen = useEditorStore((state) => state.isDatePanelOpen);

  const isNarrow = useIsNarrow();

  return (
    <Captioned
      aria-label="Date and time"
      aria-expanded={isOpen}
      onPress={() => showDatePanel(!isOpen)}
      className="shrink gap-2"
    >
      <Moon phaseAngle={phaseAngle} size={isNarrow ? 18 : 24} />
      <View className="shrink">
        <AppText isCapped variant="small" numberOfLines={1}>
          {phaseLabel(phaseName)}
        </AppText>
        <DraftStatusText
          date={formatDay(entryAt, isNarrow ? 'D MMM' : 'ddd D MMM')}
        />
      </View>
    </Captioned>
  );
};
