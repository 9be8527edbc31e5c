import type { ComponentProps, ReactElement } from 'react';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { markMatches } from '@/helpers/text/marks';
import type { Term } from '@/types/search';

/** The match to bring into view. */
export interface MatchTarget {
  term: Term;
  /** Given a view whose bottom edge is that of the match's line. The view lasts until this resolves. */
  reveal: (anchor: View) => Promise<void>;
}

interface MatchAnchorProps extends ComponentProps<typeof AppText> {
  text: string;
  target: MatchTarget;
}

/** A phone cannot measure a span of text, so the text up to the match is laid out once more, unseen, over the real one. */
export const MatchAnchor = ({
  text,
  target,
  ...look
}: MatchAnchorProps): ReactElement | null => {
  const anchor = useRef<View>(null);
  const [isRevealed, setRevealed] = useState(false);
  if (isRevealed) return null;

  const runs = markMatches(text, [target.term]);
  const upToMatch = runs.slice(0, runs.findIndex(({ isMatch }) => isMatch) + 1);
  const reveal = async (): Promise<void> => {
    if (anchor.current) await target.reveal(anchor.current);
    setRevealed(true);
  };
  return (
    <View
      ref={anchor}
      aria-hidden
      onLayout={reveal}
      className="pointer-events-none absolute inset-x-0 top-0 opacity-0"
    >
      <AppText {...look}>{upToMatch.map((run) => run.text).join('')}</AppText>
    </View>
  );
};
