import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import { deleteNow, recover } from '@/actions/deleted.actions';
import { loadJournal } from '@/actions/journal.actions';
import { goBack } from '@/actions/navigation.actions';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Confirmation } from '@/components/Confirmation';
import { EmptyState } from '@/components/EmptyState';
import { DeletedRow } from '@/components/journal/DeletedRow';
import { Loading } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { SafeFrame } from '@/components/SafeFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { VirtualList } from '@/components/VirtualList';
import { DAYS_KEPT_DELETED } from '@/helpers/journal/rules';
import { useNow } from '@/hooks/useNow';
import { useDeletedStore } from '@/stores/deleted.store';
import type { Deleted } from '@/types/entry';

const PADDING = { paddingHorizontal: 16, paddingBottom: 24 };

export const RecentlyDeleted = (): ReactElement => {
  const { status, items } = useDeletedStore();
  const now = useNow();
  const [confirming, setConfirming] = useState<Deleted | null>(null);
  const waiting = items.filter(({ expiresAt }) => expiresAt > now);
  const rule = `Deleted entries and discarded drafts wait here for ${DAYS_KEPT_DELETED} days. They are in no search, pattern, backup or export.`;

  const header = (
    <View className="gap-3 pb-3">
      {status === 'failed' && (
        <Notice message="Some of what you deleted could not be read.">
          <Button kind="link" label="Try again" onPress={loadJournal} />
        </Notice>
      )}
      {status === 'ready' && !waiting.length ? (
        <EmptyState title="Nothing has been deleted lately" message={rule} />
      ) : (
        <AppText variant="small" tone="muted">
          {rule}
        </AppText>
      )}
      {status === 'loading' && <Loading label="Reading your journal" />}
    </View>
  );

  return (
    <SafeFrame>
      <View className="w-full max-w-reading flex-1 self-center">
        <ScreenHeader title="Recently deleted" onBack={goBack} />
        <VirtualList
          ref={null}
          data={waiting}
          keyExtractor={({ key }) => key}
          contentContainerStyle={PADDING}
          ListHeaderComponent={header}
          renderItem={({ item }) => (
            <DeletedRow
              item={item}
              now={now}
              onRecover={() => recover(item)}
              onDelete={() => setConfirming(item)}
            />
          )}
        />
      </View>
      {confirming && (
        <Confirmation
          title="Delete this for good?"
          message="It cannot be recovered afterwards."
          action="Delete"
          onConfirm={() => deleteNow(confirming)}
          onClose={() => setConfirming(null)}
        />
      )}
    </SafeFrame>
  );
};
