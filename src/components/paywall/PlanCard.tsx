import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { planText, priceText } from '@/helpers/subscription/terms';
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
      {/* App Review wants the price to stand out more than a trial. */}
      <AppText variant="title">{priceText(offering)}</AppText>
      <AppText variant="small" tone="soft">
        {planText(offering)}
      </AppText>
    </View>
  </Touch>
);
