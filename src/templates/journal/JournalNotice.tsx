import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import type { Damage } from '@/actions/damage.actions';
import { exportDamagedText, removeDamagedText } from '@/actions/damage.actions';
import { loadJournal } from '@/actions/journal.actions';
import { Button } from '@/components/Button';
import { Confirmation } from '@/components/Confirmation';
import { Notice } from '@/components/Notice';
import { isDamage, isIncomplete } from '@/helpers/journal/reading';
import { useDraftsStore } from '@/stores/drafts.store';
import { useJournalStore } from '@/stores/journal.store';

const LEFT_ALONE =
  'Part of your journal could not be read. It has been left exactly as it is.';
const ADVICE = {
  newer: 'A newer version stored it: update Earthshine to open it.',
  damage: 'Export the damaged text, and you can then let it go.',
  failure: 'If trying again does not help, restart this device.',
};

/** Says so wherever entries show, if some of them could not be read. */
export const JournalNotice = (): ReactElement | null => {
  const gaps = [useJournalStore(isIncomplete), useDraftsStore(isIncomplete)];
  const parts = [
    ...useJournalStore(({ unreadable }) => unreadable),
    ...useDraftsStore(({ unreadable }) => unreadable),
  ];
  const [exported, setExported] = useState<Damage | null>(null);
  const [isConfirming, setConfirming] = useState(false);
  if (!gaps.includes(true)) return null;

  const hasDamage = parts.some(isDamage);
  const otherCause = parts.some((part) => part.isNewer) ? 'newer' : 'failure';

  return (
    <View className="pb-2">
      <Notice
        message={`${LEFT_ALONE} ${ADVICE[hasDamage ? 'damage' : otherCause]}`}
      >
        <Button kind="link" label="Try again" onPress={loadJournal} />
        {hasDamage && (
          <Button
            kind="link"
            label="Export damaged text"
            onPress={() => exportDamagedText().then(setExported)}
          />
        )}
        {hasDamage && exported && (
          <Button
            kind="link"
            label="Let it go"
            onPress={() => setConfirming(true)}
          />
        )}
      </Notice>
      {isConfirming && exported && (
        <Confirmation
          title="Let the damaged text go?"
          message="It will be removed from this device, so keep the file that you exported. Everything that can be read stays, and backups will be complete again."
          action="Remove"
          onConfirm={() => removeDamagedText(exported)}
          onClose={() => setConfirming(false)}
        />
      )}
    </View>
  );
};
