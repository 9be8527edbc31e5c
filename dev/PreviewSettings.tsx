import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { loadJournal } from '@/actions/journal.actions';
import { showToast } from '@/actions/toast.actions';
import { AppText } from '@/components/AppText';
import { Choices } from '@/components/Choices';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { countEntries, countOf } from '@/helpers/text/words';
import type { ExtraSettingsProps } from '@/services/edition';
import { mergeEntries } from '@/services/journal/journal.service';
import { logAndReturn } from '@/services/log.service';

import { marked } from './marker';
import { useRecorderStore } from './recorder';
import { sampleJournal } from './sample/sampleJournal';
import { BEHAVIOURS, endSubscription, useStandInStore } from './standInStore';

const loadSample = async (): Promise<void> => {
  const added = await mergeEntries(sampleJournal(Date.now())).catch(
    logAndReturn('previewSettings.loadSample', null),
  );
  await loadJournal();
  showToast(
    added === null
      ? 'The sample could not be stored.'
      : `${countEntries(added)} added`,
  );
};

export const PreviewSettings = marked(function PreviewSettings({
  onChange,
}: ExtraSettingsProps): ReactElement {
  const chosen = useStandInStore(({ behaviour }) => behaviour);
  const { permission, scheduled } = useRecorderStore();
  const isDenied = permission === 'denied';
  return (
    <Section
      title="Preview only"
      note="This section and its stand-ins are not in a release."
    >
      <Row label="Load the sample journal" onPress={loadSample} />
      <AppText className="pt-2">Stand-in store</AppText>
      <Choices
        choiceOf="Stand-in store"
        values={BEHAVIOURS}
        chosen={[chosen]}
        onPress={(behaviour) => useStandInStore.setState({ behaviour })}
      />
      <Row
        label="End the subscription"
        onPress={() => endSubscription().then(onChange)}
      />
      {Platform.OS === 'web' && (
        <Row
          label="Deny notifications"
          detail={`${countOf(scheduled.length, 'notification')} recorded`}
          isOn={isDenied}
          onPress={() => {
            useRecorderStore.setState({
              permission: isDenied ? 'granted' : 'denied',
            });
            onChange();
          }}
        />
      )}
    </Section>
  );
});
