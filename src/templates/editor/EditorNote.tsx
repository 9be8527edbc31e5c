import type { ReactElement } from 'react';
import { View } from 'react-native';

import { moveToLastNight } from '@/actions/editor/moment.actions';
import {
  startFromSavedEntry,
  startNewDraft,
} from '@/actions/editor/open.actions';
import { AppText } from '@/components/AppText';
import type { ButtonProps } from '@/components/Button';
import { Button } from '@/components/Button';
import { formatDay } from '@/helpers/time/format';
import { phoneDay } from '@/helpers/time/wallTime';
import { useOffersLastNight } from '@/hooks/useDraft';
import { useEditorStore } from '@/stores/editor.store';

const OUTCOMES = {
  added: 'Added to your unfinished draft',
  waiting: 'Already in your unfinished draft',
};

interface NoteProps extends Pick<ButtonProps, 'label' | 'onPress'> {
  text: string;
}

/** One line high. Its link reaches beyond that, to stay large enough for a thumb. */
const Note = ({ text, ...link }: NoteProps): ReactElement => (
  <View className="z-10 flex-row flex-wrap items-center justify-between gap-x-3 px-4 pt-1">
    <AppText variant="caption" tone="muted" className="shrink">
      {text}
    </AppText>
    <Button kind="link" className="-my-2.5" {...link} />
  </View>
);

interface EditorNoteProps {
  /** There is no Moon bar to offer Last night. */
  isCompact: boolean;
}

export const EditorNote = ({
  isCompact,
}: EditorNoteProps): ReactElement | null => {
  const resumption = useEditorStore((state) => state.resumption);
  const isEdit = useEditorStore(({ origin }) => origin?.isEdit);
  const offersLastNight = useOffersLastNight() && isCompact;
  if (!resumption)
    return offersLastNight ? (
      <Note
        text="It is past midnight"
        label="Last night"
        onPress={moveToLastNight}
      />
    ) : null;

  const { found, outcome } = resumption;
  return isEdit ? (
    <Note
      text={`Continuing changes from ${formatDay(phoneDay(Date.parse(found.updatedAt)), 'D MMM')}`}
      label="Start from the saved entry"
      onPress={startFromSavedEntry}
    />
  ) : (
    <Note
      text={outcome ? OUTCOMES[outcome] : 'Continuing your draft'}
      label="Fresh page"
      onPress={startNewDraft}
    />
  );
};
