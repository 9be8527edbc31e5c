import type { ReactElement } from 'react';
import { memo } from 'react';
import type { TextInputProps } from 'react-native';
import { TextInput } from 'react-native';

import { moveToBody } from '@/actions/editor/caret.actions';
import { LengthCounter } from '@/components/editor/LengthCounter';
import { FIELD_COLORS } from '@/components/TextField';
import type { TextField } from '@/helpers/journal/rules';
import { useCaret } from '@/hooks/useCaret';
import { useDraft } from '@/hooks/useDraft';

const FIELDS: Record<TextField, TextInputProps> = {
  title: {
    'aria-label': 'Title',
    placeholder: 'Title (optional)',
    enterKeyHint: 'next',
    multiline: true,
    scrollEnabled: false,
    submitBehavior: 'submit',
    // react-native-web knows no `submitBehavior`, which overrides this on a phone.
    blurOnSubmit: true,
    onSubmitEditing: moveToBody,
    className:
      'max-h-32 min-h-11 px-4 pb-1 pt-3 text-[1.25rem] font-medium text-ink web:outline-none web:[field-sizing:content]',
  },
  body: {
    'aria-label': 'Entry text',
    placeholder: 'What is on your mind?',
    multiline: true,
    textAlignVertical: 'top',
    className: 'flex-1 px-4 pb-4 pt-2 text-entry text-ink web:outline-none',
  },
};

interface WritingFieldProps {
  field: TextField;
  /** Inspiration has the keyboard's room. */
  isWaiting: boolean;
}

export const WritingField = memo(function WritingField({
  field,
  isWaiting,
}: WritingFieldProps): ReactElement {
  const text = useDraft((draft) => draft[field]);
  const input = useCaret(field, text, isWaiting);
  return (
    <>
      <TextInput
        {...FIELD_COLORS}
        {...FIELDS[field]}
        {...input}
        autoComplete="off"
        disableFullscreenUI
      />
      <LengthCounter field={field} text={text} />
    </>
  );
});
