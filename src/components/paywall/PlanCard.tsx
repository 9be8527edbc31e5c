import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { priceText } from '@/helpers/subscription/terms';
import { capitalise } from '@/helpers/text/words';
import type { Offering } from '@/types/subscription';

interface PlanCardProps {
  offering: Offering;
  isChosen: boolean;
  onPress: () => void;
}

export const PlanCard = ({
  offering,
  isChosen,
  onPress,
}: PlanCardProps): ReactElement => (
  <Touch
    role="radio"
    aria-checked={isChosen}
    onPress={onPress}
    className={`flex-row items-center gap-3 rounded-lg border p-3.5 ${isChosen ? 'border-link bg-chosen' : 'border-line bg-panel'}`}
  >
    <Icon
      name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
      tone={isChosen ? 'link' : 'muted'}
    />
    <View className="flex-1">
      <AppText variant="label">{capitalise(offering.plan)}</AppText>
      <AppText variant="small" tone="soft">
        {priceText(offering)}
      </AppText>
    </View>
  </Touch>
);
