import type { ReactElement } from 'react';

import { goBack } from '@/actions/navigation.actions';
import {
  PrivacyPicture,
  WheelPicture,
  WritingPicture,
} from '@/components/guide/pictures';
import type { Step } from '@/components/guide/Steps';
import { Steps } from '@/components/guide/Steps';

export const GUIDE_CARDS: readonly Step[] = [
  {
    title: 'Write beside the Moon',
    text: 'Each entry keeps the Moon of its moment. When words are slow, open Inspiration: a prompt lands where you are, and your place is kept.',
    picture: <WritingPicture />,
  },
  {
    title: 'See your months as a wheel',
    text: 'Note up to three emotions as you write. Each entry becomes a dot on the lunar Wheel, and insights grow with your journal.',
    picture: <WheelPicture />,
  },
  {
    title: 'Yours alone',
    text: 'There is no account and nothing is uploaded. In Settings you can set a PIN, and make a backup in case this device is lost.',
    picture: <PrivacyPicture />,
  },
];

export const Guide = (): ReactElement => (
  <Steps steps={GUIDE_CARDS} onDone={goBack} />
);
