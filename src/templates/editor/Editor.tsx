import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { flushDraft } from '@/actions/editor/autosave.actions';
import { endSession } from '@/actions/editor/close.actions';
import { renewBlankDraft } from '@/actions/editor/moment.actions';
import { openDraft } from '@/actions/editor/open.actions';
import type { EditorRequest } from '@/actions/navigation.actions';
import { goBack } from '@/actions/navigation.actions';
import { Button } from '@/components/Button';
import { Loading } from '@/components/Loading';
import { SafeFrame } from '@/components/SafeFrame';
import { useAppState } from '@/hooks/useAppState';
import { useEditorStore } from '@/stores/editor.store';
import { ErrorScreen } from '@/templates/ErrorScreen';

import { EditorLayout } from './EditorLayout';

interface EditorNavigation {
  setParams: (params: EditorRequest) => void;
}

export const Editor = (): ReactElement => {
  const { id, carry, day } = useLocalSearchParams<EditorRequest>();
  const navigation = useNavigation<EditorNavigation>();
  const openId = useEditorStore(({ draft }) => draft?.id);
  const isUnreadable = useEditorStore((state) => state.status === 'unreadable');
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isWanted = true;
    void openDraft({ id, carry, day }, () => isWanted);
    return () => {
      isWanted = false;
    };
  }, [id, carry, day, attempt]);

  // With its id in the address, a reload comes back to this draft.
  useEffect(() => {
    if (openId) navigation.setParams({ id: openId });
  }, [openId, navigation]);

  useEffect(() => () => void endSession(), []);

  useAppState((appState) =>
    appState === 'active' ? renewBlankDraft() : void flushDraft(),
  );

  if (isUnreadable) {
    return (
      <ErrorScreen
        title="This draft could not be read"
        onRetry={() => setAttempt(attempt + 1)}
      >
        <Button kind="link" label="Back" onPress={goBack} />
      </ErrorScreen>
    );
  }
  return (
    <View className="flex-1 bg-page">
      <SafeFrame toBottomEdge>
        {openId ? (
          <EditorLayout key={openId} />
        ) : (
          <Loading label="Opening your page" />
        )}
      </SafeFrame>
    </View>
  );
};
