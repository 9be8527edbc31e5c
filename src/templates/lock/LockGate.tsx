import type { ReactNode } from 'react';

interface LockGateProps {
  children: ReactNode;
}

export const LockGate = ({ children }: LockGateProps): ReactNode => children;
