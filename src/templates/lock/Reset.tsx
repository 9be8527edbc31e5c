import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import { resetApp } from '@/actions/reset.actions';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';

const WORD = 'ERASE';
const INSTRUCTION = `Type ${WORD} to confirm`;

interface ResetProps {
  onCancel: () => void;
}

export const Reset = ({ onCancel }: ResetProps): ReactElement => {
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<'asking' | 'erasing' | 'failed'>(
    'asking',
  );
  const erase = async (): Promise<void> => {
    setStatus('erasing');
    if (!(await resetApp())) setStatus('failed');
  };
  return (
    <View className="w-full max-w-dialog gap-3 self-center">
      <Heading variant="title">Erase the journal?</Heading>
      <AppText tone="soft">
        A forgotten PIN cannot be recovered. Resetting Earthshine erases every
        entry, draft and setting on this device. You can restore a backup
        afterwards.
      </AppText>
      <AppText variant="label">{INSTRUCTION}</AppText>
      <TextField
        label={INSTRUCTION}
        placeholder=""
        autoCapitalize="characters"
        onChangeText={setTyped}
      />
      {status === 'failed' && (
        <Notice message="Not everything could be erased, so the PIN stays. Try again." />
      )}
      <Button
        kind="danger"
        label="Erase everything"
        disabled={typed.trim().toUpperCase() !== WORD || status === 'erasing'}
        onPress={erase}
      />
      <Button
        kind="plain"
        label="Cancel"
        disabled={status === 'erasing'}
        onPress={onCancel}
      />
    </View>
  );
};
