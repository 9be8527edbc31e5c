import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { flushDraft } from '@/actions/autosave.actions';
import { leavePage, openPage, renewFreshPage } from '@/actions/editor.actions';
import type { EditorRequest } from '@/actions/navigation.actions';
import { goBack } from '@/actions/navigation.actions';
import { Button } from '@/components/Button';
import { Loading } from '@/components/Loading';
import { SafeFrame } from '@/components/SafeFrame';
import { usePresence } from '@/hooks/usePresence';
import { useEditorStore } from '@/stores/editor.store';
import { Trouble } from '@/templates/Trouble';

import { EditorPage } from './EditorPage';

interface EditorNavigation {
  setParams: (params: EditorRequest) => void;
}

export const Editor = (): ReactElement => {
  const { id, carry } = useLocalSearchParams<EditorRequest>();
  const navigation = useNavigation<EditorNavigation>();
  const openId = useEditorStore(({ draft }) => draft?.id);
  const isUnreadable = useEditorStore((state) => state.isUnreadable);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isWanted = true;
    void openPage({ id, carry }, () => isWanted);
    return () => {
      isWanted = false;
    };
  }, [id, carry, attempt]);

  // With its id in the address, a reload comes back to this page.
  useEffect(() => {
    if (openId) navigation.setParams({ id: openId });
  }, [openId, navigation]);

  useEffect(() => () => void leavePage(), []);

  usePresence((presence) =>
    presence === 'active' ? renewFreshPage() : void flushDraft(),
  );

  if (isUnreadable) {
    return (
      <Trouble
        title="This draft could not be read"
        onRetry={() => setAttempt(attempt + 1)}
      >
        <Button kind="link" label="Back" onPress={goBack} />
      </Trouble>
    );
  }
  return (
    <View className="flex-1 bg-page">
      <SafeFrame toBottomEdge>
        {openId ? (
          <EditorPage key={openId} />
        ) : (
          <Loading label="Opening your page" />
        )}
      </SafeFrame>
    </View>
  );
};
