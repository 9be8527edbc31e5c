import type { ReactElement, ReactNode } from 'react';
import { useEffect, useState } from 'react';

import { changeFilters, runSearch } from '@/actions/search.actions';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Choices } from '@/components/Choices';
import { Column } from '@/components/Column';
import { DateFilter } from '@/components/journal/DateFilter';
import { Sheet } from '@/components/Sheet';
import { phaseLabel } from '@/helpers/sky/moon';
import { capitalise } from '@/helpers/text/words';
import { phoneDay } from '@/helpers/time/wallTime';
import { toggled } from '@/helpers/toggled';
import { useFirstPaneWidth } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { useSearchStore } from '@/stores/search.store';
import { emotionColors } from '@/theme/colors';
import { EMOTIONS } from '@/types/entry';
import { PHASE_NAMES, ZODIAC_SIGNS } from '@/types/sky';

/** Any narrower, and the four chips would not share a line. */
const ROOM_FOR_ARROWS = 375;

interface FilterChipProps {
  name: string;
  /** What is chosen, in words. */
  chosen: string[];
  /** The sheet's content, given what closes it. */
  children: (close: () => void) => ReactNode;
}

const FilterChip = ({
  name,
  chosen,
  children,
}: FilterChipProps): ReactElement => {
  const hasRoom = useFirstPaneWidth() >= ROOM_FOR_ARROWS;
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const [first = name, ...more] = chosen;
  return (
    <>
      <Chip
        label={more.length ? `${first} +${more.length}` : first}
        name={chosen.length ? `${name}: ${chosen.join(', ')}` : name}
        icon={hasRoom ? 'chevron-down' : undefined}
        chosen={chosen.length > 0}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={close}>
          <Column className="gap-3 px-4 pb-4">{children(close)}</Column>
        </Sheet>
      )}
    </>
  );
};

interface ChoicesChipProps extends Omit<FilterChipProps, 'children'> {
  children: ReactNode;
}

const ChoicesChip = ({ children, ...rest }: ChoicesChipProps): ReactElement => (
  <FilterChip {...rest}>
    {(close) => (
      <>
        {children}
        <Button label="Done" onPress={close} />
      </>
    )}
  </FilterChip>
);

const DatesChip = (): ReactElement => {
  const dates = useSearchStore(({ filters }) => filters.dates);
  const today = phoneDay(useNow());
  // A preset's days move on at midnight.
  useEffect(() => void runSearch(), [today]);
  return (
    <FilterChip name="Dates" chosen={dates ? [dates.label] : []}>
      {(close) => (
        <DateFilter
          dates={dates}
          onChange={(range) => changeFilters({ dates: range })}
          onDone={close}
        />
      )}
    </FilterChip>
  );
};

export const FilterChips = (): ReactElement => {
  const { emotions, phases, signs } = useSearchStore(({ filters }) => filters);
  return (
    <ChipRow>
      <DatesChip />
      <ChoicesChip name="Emotion" chosen={emotions.map(capitalise)}>
        <Choices
          values={EMOTIONS}
          chosen={emotions}
          labelOf={capitalise}
          dots={emotionColors}
          onPress={(value) =>
            changeFilters({ emotions: toggled(emotions, value) })
          }
        />
      </ChoicesChip>
      <ChoicesChip name="Phase" chosen={phases.map(phaseLabel)}>
        <Choices
          values={PHASE_NAMES}
          chosen={phases}
          labelOf={phaseLabel}
          onPress={(value) => changeFilters({ phases: toggled(phases, value) })}
        />
      </ChoicesChip>
      <ChoicesChip name="Sign" chosen={signs}>
        <Choices
          values={ZODIAC_SIGNS}
          chosen={signs}
          onPress={(value) => changeFilters({ signs: toggled(signs, value) })}
        />
      </ChoicesChip>
    </ChipRow>
  );
};
