import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';

import { changeFilters } from '@/actions/search.actions';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Choices } from '@/components/Choices';
import { Column } from '@/components/Column';
import { DateFilter } from '@/components/journal/DateFilter';
import { Sheet } from '@/components/Sheet';
import { phaseLabel } from '@/helpers/sky/moon';
import { capitalise } from '@/helpers/text/words';
import { toggled } from '@/helpers/toggled';
import { useFirstPaneWidth } from '@/hooks/useLayout';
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
  /** The choices, shown in a sheet. */
  children: ReactNode;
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
          <Column className="gap-3 px-4 pb-4">
            {children}
            <Button label="Done" onPress={close} />
          </Column>
        </Sheet>
      )}
    </>
  );
};

export const FilterChips = (): ReactElement => {
  const { dates, emotions, phases, signs } = useSearchStore(
    ({ filters }) => filters,
  );
  return (
    <ChipRow>
      <FilterChip name="Dates" chosen={dates ? [dates.label] : []}>
        <DateFilter
          dates={dates}
          onChange={(range) => changeFilters({ dates: range })}
        />
      </FilterChip>
      <FilterChip name="Emotion" chosen={emotions.map(capitalise)}>
        <Choices
          values={EMOTIONS}
          chosen={emotions}
          labelOf={capitalise}
          dots={emotionColors}
          onPress={(value) =>
            changeFilters({ emotions: toggled(emotions, value) })
          }
        />
      </FilterChip>
      <FilterChip name="Phase" chosen={phases.map(phaseLabel)}>
        <Choices
          values={PHASE_NAMES}
          chosen={phases}
          labelOf={phaseLabel}
          onPress={(value) => changeFilters({ phases: toggled(phases, value) })}
        />
      </FilterChip>
      <FilterChip name="Sign" chosen={signs}>
        <Choices
          values={ZODIAC_SIGNS}
          chosen={signs}
          onPress={(value) => changeFilters({ signs: toggled(signs, value) })}
        />
      </FilterChip>
    </ChipRow>
  );
};
