import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { clearSearch } from '@/actions/search.actions';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { countEntries } from '@/helpers/text/words';

interface ResultCountProps {
  count: number;
  isPartial: boolean;
}

export const ResultCount = ({
  count,
  isPartial,
}: ResultCountProps): ReactElement => {
  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios' && !isPartial)
      AccessibilityInfo.announceForAccessibility(countEntries(count));
  }, [count, isPartial]);

  return (
    <View className="-mt-2 flex-row items-center justify-between gap-3 px-4">
      <View aria-live="polite" collapsable={false} className="shrink">
        <AppText variant="small" tone="muted">
          {countEntries(count) + (isPartial ? ' so far' : '')}
        </AppText>
      </View>
      <Button kind="link" label="Clear" onPress={clearSearch} />
    </View>
  );
};
