import type { ReactElement } from 'react';

import { changeProfile } from '@/actions/preferences.actions';
import type { Step } from '@/components/guide/Steps';
import { Steps } from '@/components/guide/Steps';
import { LocationSection } from '@/templates/settings/LocationSection';
import { SignsSection } from '@/templates/settings/SignsSection';

import { GUIDE_CARDS } from './Guide';

const STEPS: readonly Step[] = [
  ...GUIDE_CARDS,
  {
    title: 'Where do you watch from?',
    text: 'A place gives you rise and set times, and turns the Moon the way you see it. It is optional.',
    form: <LocationSection />,
  },
  {
    title: 'Add your signs, if you like',
    text: 'They join each day’s Moon as a starting point for writing. Give a birthday, or choose them yourself.',
    form: <SignsSection />,
  },
];

export const Onboarding = (): ReactElement => (
  <Steps steps={STEPS} onDone={() => changeProfile({ onboarded: true })} />
);
