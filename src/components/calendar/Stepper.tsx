import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touch } from '@/components/Touch';
import { addMonths } from '@/helpers/sky/calendar';
import { formatDay } from '@/helpers/time/format';

import { YearDialog } from './YearDialog';

const STEPS = {
  Month: { months: 1, pattern: 'MMMM YYYY' },
  Year: { months: 12, pattern: 'YYYY' },
};

interface StepperProps {
  unit: keyof typeof STEPS;
  month: string;
  onChange: (month: string) => void;
}

export const Stepper = ({
  unit,
  month,
  onChange,
}: StepperProps): ReactElement => {
  const [isJumping, setJumping] = useState(false);
  const { months, pattern } = STEPS[unit];
  const titleOf = (shown: string): string => formatDay(`${shown}-01`, pattern);
  const arrow = (direction: 1 | -1): ReactElement => {
    const target = addMonths(month, direction * months);
    return (
      <IconButton
        repeats
        icon={direction > 0 ? 'chevron-right' : 'chevron-left'}
        label={`${direction > 0 ? 'Next' : 'Previous'} ${unit.toLowerCase()}`}
        disabled={titleOf(target) === titleOf(month)}
        onPress={() => onChange(target)}
      />
    );
  };
  return (
    <View className="flex-row items-center px-2 py-1">
      {arrow(-1)}
      <Touch
        aria-label={`${titleOf(month)}, go to a year`}
        onPress={() => setJumping(true)}
        className="flex-1 flex-row items-center justify-center rounded-lg"
      >
        <AppText variant="label" className="shrink pl-4 text-center">
          {titleOf(month)}
        </AppText>
        <Icon name="menu-down" />
      </Touch>
      {arrow(1)}
      {isJumping && (
        <YearDialog
          onChoose={(year) => onChange(year + month.slice(4))}
          onClose={() => setJumping(false)}
        />
      )}
    </View>
  );
};
