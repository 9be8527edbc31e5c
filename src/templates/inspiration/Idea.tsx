import type { ReactElement } from 'react';

import { copyText } from '@/actions/clipboard.actions';
import { carry } from '@/actions/editor/edits.actions';
import type { IdeaCardProps } from '@/components/inspiration/IdeaCard';
import { IdeaCard } from '@/components/inspiration/IdeaCard';
import { useIsWide } from '@/hooks/useLayout';
import type { Carriable } from '@/types/inspiration';

interface IdeaProps extends Pick<
  IdeaCardProps,
  'text' | 'steps' | 'question' | 'notes' | 'glyph'
> {
  carried: Carriable;
}

/** An item of Inspiration, to carry in or to copy. */
export const Idea = ({ carried, ...rest }: IdeaProps): ReactElement => {
  const staysOpen = useIsWide();
  return (
    <IdeaCard
      {...rest}
      copyLabel={`Copy ${carried.kind}`}
      onChoose={() => carry(carried, staysOpen)}
      onCopy={() => copyText(carried.quotes.join('\n'))}
    />
  );
};
