import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import type { TextField } from '@/helpers/journal/rules';
import { excessOf, TEXT_LIMITS } from '@/helpers/journal/rules';
import { formatNumber } from '@/helpers/text/words';

const SHOWN_FOR_LAST = { title: 20, body: 500 };

interface LengthCounterProps {
  field: TextField;
  text: string;
}

export const LengthCounter = ({
  field,
  text,
}: LengthCounterProps): ReactElement | null => {
  const limit = TEXT_LIMITS[field];
  const excess = excessOf(field, text);
  return excess < -SHOWN_FOR_LAST[field] ? null : (
    <AppText
      variant="caption"
      tone={excess > 0 ? 'warning' : 'muted'}
      className="px-4 pb-1 text-right"
    >
      {`${formatNumber(limit + excess)} / ${formatNumber(limit)}`}
    </AppText>
  );
};
