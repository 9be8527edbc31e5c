import type { ReactElement } from 'react';

import { changeEmotions } from '@/actions/editor/edits.actions';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { EmotionPicker } from '@/components/editor/EmotionPicker';
import { Sheet } from '@/components/Sheet';
import { useDraft } from '@/hooks/useDraft';

interface EmotionsSheetProps {
  onClose: () => void;
}

/** Its height is fixed, so the chips and Done hold still as emotions are chosen. */
export const EmotionsSheet = ({
  onClose,
}: EmotionsSheetProps): ReactElement => (
  <Sheet tall title="Emotions" closeLabel="Close emotions" onClose={onClose}>
    <Column className="gap-2 px-4 pb-1">
      <EmotionPicker
        chosen={useDraft((draft) => draft.emotions)}
        onChange={changeEmotions}
      />
    </Column>
    <Button label="Done" onPress={onClose} className="mx-4 my-3" />
  </Sheet>
);
