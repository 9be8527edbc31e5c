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

export const EmotionsSheet = ({
  onClose,
}: EmotionsSheetProps): ReactElement => (
  <Sheet title="Emotions" closeLabel="Close emotions" onClose={onClose}>
    <Column className="gap-2 px-4 pb-4">
      <EmotionPicker
        chosen={useDraft((draft) => draft.emotions)}
        onChange={changeEmotions}
      />
      <Button label="Done" onPress={onClose} />
    </Column>
  </Sheet>
);
