import type { ReactElement } from 'react';
import { useState } from 'react';

import { Button } from './Button';

interface BatchesProps<Item> {
  items: readonly Item[];
  /** How many show at first. */
  first?: number;
  moreLabel: string;
  children: (item: Item, index: number) => ReactElement;
}

const BATCH = 30;

/** A list inside other scrolling content, which draws more of itself on request. */
export const Batches = <Item,>({
  items,
  first = BATCH,
  moreLabel,
  children,
}: BatchesProps<Item>): ReactElement => {
  const [shown, setShown] = useState(first);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          kind="link"
          label={moreLabel}
          onPress={() => setShown(shown + BATCH)}
          className="self-start"
        />
      )}
    </>
  );
};
