import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors } from '@/theme/colors';
import type { BillingProgress } from '@/types/subscription';

const WAITING = {
  purchase: 'Waiting for the store…',
  restore: 'Looking for your subscription…',
};

interface WaitingProps {
  message: string;
}

const Waiting = ({ message }: WaitingProps): ReactElement => {
  useAnnouncement(message);
  return (
    <View role="status" className="flex-row items-center justify-center gap-2">
      <ActivityIndicator aria-hidden color={colors.link} />
      <AppText variant="small" tone="soft" className="shrink">
        {message}
      </AppText>
    </View>
  );
};

export const BillingStatus = ({
  pending,
  problem,
}: BillingProgress): ReactElement | null => {
  if (!pending && !problem) return null;
  return (
    <View className="py-1">
      {pending && <Waiting message={WAITING[pending]} />}
      {problem && <Notice message={problem} />}
    </View>
  );
};
