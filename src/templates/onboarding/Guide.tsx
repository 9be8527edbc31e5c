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
    text: 'Each entry keeps the Moon of its moment. When words are slow, Inspiration puts a prompt where you are. Undo takes back a slip, even after you close the app.',
    picture: <WritingPicture />,
  },
  {
    title: 'See your months as a wheel',
    text: 'Each entry becomes a dot, in the colour of its emotion. Set an intention as a cycle opens, and it comes back to you at the Full Moon.',
    picture: <WheelPicture />,
  },
  {
    title: 'Yours alone',
    text: 'There is no account and nothing is uploaded. What you delete waits 30 days in Recently deleted. In Settings you can set a PIN and make a backup.',
    picture: <PrivacyPicture />,
  },
];

export const Guide = (): ReactElement => (
  <Steps steps={GUIDE_CARDS} onDone={goBack} />
);
