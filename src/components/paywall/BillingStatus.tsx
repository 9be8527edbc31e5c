import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors } from '@/theme/colors';
import type { BillingProgress, BillingRequest } from '@/types/subscription';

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

interface BillingStatusProps {
  request: BillingRequest;
  progress: BillingProgress;
}

/** Goes above the request's button, where it shows even if that was the last thing on screen. */
export const BillingStatus = ({
  request,
  progress,
}: BillingStatusProps): ReactElement | null => {
  const { isPending, problem } = progress;
  if (progress.request !== request || !(isPending || problem)) return null;
  return (
    <View className="pt-2">
      {problem ? (
        <Notice message={problem} />
      ) : (
        <Waiting message={WAITING[request]} />
      )}
    </View>
  );
};
