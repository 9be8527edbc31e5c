import type { ReactElement } from 'react';

import { goBack } from '@/actions/navigation.actions';
import { Page } from '@/components/Page';

import { BackupSection } from './BackupSection';
import { LocationSection } from './LocationSection';
import { LockSection } from './LockSection';
import { SignsSection } from './SignsSection';

export const Settings = (): ReactElement => (
  <Page title="Settings" onBack={goBack}>
    <LocationSection />
    <SignsSection />
    <LockSection />
    <BackupSection />
  </Page>
);
