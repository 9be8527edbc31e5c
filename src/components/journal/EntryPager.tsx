import type { ReactElement } from 'react';
import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { countOf, formatNumber } from '@/helpers/text/words';
import { useBack } from '@/hooks/useBack';
import type { Reader } from '@/hooks/useReader';
import { useIsCovered, useIsOnOpenTab } from '@/hooks/useVisibility';

interface PagerButtonProps {
  label: string;
  icon: IconName;
  isIconLast?: boolean;
  onPress?: () => void;
}

const PagerButton = ({
  label,
  icon,
  isIconLast,
  onPress,
}: PagerButtonProps): ReactElement => (
  <Touch
    repeats
    aria-label={label}
    disabled={!onPress}
    onPress={() => onPress?.()}
    className={`items-center gap-0.5 rounded-lg ${isIconLast ? 'flex-row-reverse' : 'flex-row'}`}
  >
    <Icon name={icon} size={20} tone="link" />
    <AppText isCapped variant="small" tone="link" className="font-medium">
      {label}
    </AppText>
  </Touch>
);

interface SystemBackProps {
  onBack: () => void;
}

const SystemBack = ({ onBack }: SystemBackProps): null => {
  useBack(onBack);
  return null;
};

interface EntryPagerProps {
  reader: Reader;
  /** Whether the list is a search's. */
  isResults?: boolean;
}

export const EntryPager = ({
  reader: { position, count, goEarlier, goLater, goBack },
  isResults,
}: EntryPagerProps): ReactElement => {
  const isCovered = useIsCovered();
  // The last to ask gets the system's Back, so this asks a render later than the sheet around it.
  const isOnTop = useDeferredValue(useIsOnOpenTab() && !isCovered, false);
  const total = isResults ? countOf(count, 'result') : formatNumber(count);
  return (
    <View className="-ml-1 flex-1 flex-row items-center justify-between gap-1">
      <PagerButton label="Earlier" icon="chevron-left" onPress={goEarlier} />
      {goBack ? (
        <PagerButton label="Back" icon="arrow-u-left-top" onPress={goBack} />
      ) : (
        <View aria-live="polite" className="shrink">
          <AppText
            isCapped
            variant="caption"
            tone="muted"
            className="text-center"
          >
            {position && `${formatNumber(position)} of ${total}`}
          </AppText>
        </View>
      )}
      <PagerButton
        isIconLast
        label="Later"
        icon="chevron-right"
        onPress={goLater}
      />
      {goBack && isOnTop && <SystemBack onBack={goBack} />}
    </View>
  );
};
