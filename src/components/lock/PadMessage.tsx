import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface PadMessageProps {
  text: string;
  isProblem: boolean;
}

export const PadMessage = ({
  text,
  isProblem,
}: PadMessageProps): ReactElement => {
  useAnnouncement(text);
  return (
    <AppText
      role={isProblem ? 'alert' : undefined}
      variant="small"
      tone={isProblem ? 'warning' : 'muted'}
      className="text-center"
    >
      {text}
    </AppText>
  );
};
