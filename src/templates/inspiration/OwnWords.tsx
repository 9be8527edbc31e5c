import type { ReactElement } from 'react';
import { View } from 'react-native';

import { carry } from '@/actions/editor/edits.actions';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { useIsWide } from '@/hooks/useLayout';
import type { Carriable } from '@/types/inspiration';

interface OwnWordsProps {
  text: string;
  /** Drawn above the text, and read out after it. */
  caption?: string;
  numberOfLines?: number;
  carried: Carriable;
}

/** Something that the writer wrote, which a tap carries in. */
export const OwnWords = ({
  text,
  caption,
  numberOfLines,
  carried,
}: OwnWordsProps): ReactElement => {
  const staysOpen = useIsWide();
  return (
    <Touch
      onPress={() => carry(carried, staysOpen)}
      className="flex-row items-center gap-3 py-2.5"
    >
      <View className="flex-1 flex-col-reverse">
        <AppText numberOfLines={numberOfLines}>{text}</AppText>
        {caption && (
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        )}
      </View>
      <Icon name="format-quote-close" tone="link" />
    </Touch>
  );
};
