import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { refreshExternalState } from '@/actions/background.actions';
import { goBack } from '@/actions/navigation.actions';
import { Row } from '@/components/Row';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { edition } from '@/services/edition';
import { useSubscriptionStore } from '@/stores/subscription.store';
import { openPrivacy, openTerms } from '@/templates/legal/links';

import { BackupSection } from './BackupSection';
import { DailyReminder } from './DailyReminder';
import { LocationSection } from './LocationSection';
import { LockSection } from './LockSection';
import { SignsSection } from './SignsSection';
import { SkyAlertsSection } from './SkyAlertsSection';
import { SubscriptionSection } from './SubscriptionSection';

const CREDITS = `Earthshine ${Constants.expoConfig?.version}. The sky is computed with Astronomy Engine. Cities: GeoNames, CC BY 4.0. Meteor showers: the International Meteor Organization. Eclipse kinds: Eclipse Predictions by Fred Espenak and Jean Meeus (NASA’s GSFC).`;

export const Settings = (): ReactElement => {
  const hasAccess = useSubscriptionStore((state) => state.hasAccess);
  const { ExtraSettings } = edition;
  return (
    <ScrollScreen title="Settings" onBack={goBack}>
      {hasAccess && (
        <>
          <LocationSection />
          <SignsSection />
          <SkyAlertsSection>
            <DailyReminder />
          </SkyAlertsSection>
        </>
      )}
      <LockSection />
      <BackupSection />
      <SubscriptionSection />
      <Section title="About" note={CREDITS}>
        {hasAccess && (
          <Row
            icon="book-open-outline"
            label="Getting started guide"
            onPress={() => router.navigate('/guide')}
          />
        )}
        <Row icon="shield-outline" label="Privacy" onPress={openPrivacy} />
        <Row icon="text-box-outline" label="Terms" onPress={openTerms} />
      </Section>
      {ExtraSettings && <ExtraSettings onChange={refreshExternalState} />}
    </ScrollScreen>
  );
};
