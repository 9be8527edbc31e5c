import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { blocksByDirection } from '@/helpers/text/direction';
import { hasMatch } from '@/helpers/text/marks';
import type { Passage } from '@/helpers/text/quotes';
import type { Term } from '@/types/search';

import { Marked } from './Marked';
import type { MatchTarget } from './MatchAnchor';
import { MatchAnchor } from './MatchAnchor';

const OWN = { variant: 'entry' } as const;
const QUOTED = {
  variant: 'entry',
  tone: 'quote',
  className: 'italic',
} as const;
const LTR = { writingDirection: 'ltr' } as const;
const RTL = { writingDirection: 'rtl', textAlign: 'right' } as const;

interface PassageTextProps {
  passage: Passage;
  terms: readonly Term[];
  target?: MatchTarget;
}

export const PassageText = ({
  passage,
  terms,
  target,
}: PassageTextProps): ReactElement => {
  const look = passage.isQuote ? QUOTED : OWN;
  const blocks = blocksByDirection(passage.text);
  const matching =
    target && blocks.find(({ text }) => hasMatch(text, [target.term]));
  return (
    <View className={passage.isQuote ? 'border-l-[3px] border-chart pl-3' : ''}>
      {blocks.map((block, index) => (
        <View key={index}>
          <AppText {...look} selectable style={block.isRtl ? RTL : LTR}>
            <Marked text={block.text} terms={terms} />
          </AppText>
          {target && block === matching && (
            <MatchAnchor {...look} text={block.text} target={target} />
          )}
        </View>
      ))}
    </View>
  );
};
