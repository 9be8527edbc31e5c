import type { ComponentProps, ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { capitalise } from '@/helpers/text/words';
import { emotionColors } from '@/theme/colors';
import type { Emotion } from '@/types/entry';

interface EmotionChipProps extends Partial<ComponentProps<typeof Chip>> {
  emotion: Emotion;
}

export const EmotionChip = ({
  emotion,
  ...rest
}: EmotionChipProps): ReactElement => (
  <Chip label={capitalise(emotion)} dot={emotionColors[emotion]} {...rest} />
);
