import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touch } from './Touch';

interface WriteButtonProps {
  onPress: () => void;
}

/** Floats bottom right. What scrolls under it needs `pb-24`. */
export const WriteButton = ({ onPress }: WriteButtonProps): ReactElement => (
  <Touch
    aria-label="Write"
    onPress={onPress}
    className="absolute bottom-4 right-4 flex-row items-center gap-2 rounded-full bg-action px-6 py-4"
  >
    <Icon name="pencil" tone="ink" />
    <AppText variant="label">Write</AppText>
  </Touch>
);
