import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { passagesOf } from '@/helpers/text/quotes';

interface EntryTextProps {
  body: string;
}

export const EntryText = ({ body }: EntryTextProps): ReactElement => (
  <View className="gap-4">
    {passagesOf(body).map(({ isQuote, text }, index) => (
      <View
        key={index}
        className={isQuote ? 'border-l-[3px] border-chart pl-3' : ''}
      >
        <AppText
          selectable
          variant="entry"
          tone={isQuote ? 'quote' : 'ink'}
          className={isQuote ? 'italic' : ''}
        >
          {text}
        </AppText>
      </View>
    ))}
  </View>
);
