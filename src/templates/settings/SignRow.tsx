import type { ReactElement } from 'react';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Choices } from '@/components/Choices';
import { Column } from '@/components/Column';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';

interface SignRowProps<Sign extends string> {
  label: string;
  signs: readonly Sign[];
  /** The sign in force, which is the birthday's unless one was chosen. */
  sign: Sign | null;
  chosen: Sign | null;
  onChoose: (sign: Sign | null) => void;
}

export const SignRow = <Sign extends string>({
  label,
  signs,
  sign,
  chosen,
  onChoose,
}: SignRowProps<Sign>): ReactElement => {
  const [isOpen, setOpen] = useState(false);
  const choose = (next: Sign | null): void => {
    setOpen(false);
    onChoose(next);
  };
  return (
    <>
      <Row
        label={label}
        detail={chosen ?? (sign ? `${sign}, from your birthday` : 'Not set')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Column className="gap-3 px-4 pb-4">
            <Choices
              choiceOf={label}
              values={signs}
              chosen={[chosen]}
              onPress={choose}
            />
            {chosen && (
              <Button
                kind="plain"
                label="Clear my choice"
                onPress={() => choose(null)}
              />
            )}
          </Column>
        </Sheet>
      )}
    </>
  );
};
