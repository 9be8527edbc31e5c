import type { ReactElement } from 'react';
import { View } from 'react-native';

import { exportDamagedText } from '@/actions/export.actions';
import { loadJournal } from '@/actions/journal.actions';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { hasDamage, isIncomplete } from '@/helpers/journal/reading';
import { useDraftsStore } from '@/stores/drafts.store';
import { useJournalStore } from '@/stores/journal.store';

/** Says so wherever entries show, if some of them could not be read. */
export const JournalNotice = (): ReactElement | null => {
  const gaps = [useJournalStore(isIncomplete), useDraftsStore(isIncomplete)];
  const damage = [useJournalStore(hasDamage), useDraftsStore(hasDamage)];
  return gaps.includes(true) ? (
    <View className="pb-2">
      <Notice message="Part of your journal could not be read. It has been left exactly as it is.">
        <Button kind="link" label="Try again" onPress={loadJournal} />
        {damage.includes(true) && (
          <Button
            kind="link"
            label="Export damaged text"
            onPress={exportDamagedText}
          />
        )}
      </Notice>
    </View>
  ) : null;
};
