import type { ReactElement, ReactNode } from 'react';

import { ExitingContext } from '@/hooks/usePanelMotion';

import { Covered } from './Covered';

interface ExitingProps {
  when: boolean;
  children: ReactNode;
}

/** Has a closed panel ease out, out of reach of screen readers and the keyboard. */
export const Exiting = ({ when, children }: ExitingProps): ReactElement => (
  <ExitingContext value={when}>
    <Covered when={when}>{children}</Covered>
  </ExitingContext>
);
