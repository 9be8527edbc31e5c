import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Touch } from './Touch';

interface DisclosureProps {
  label: string;
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}

/** A link that shows or hides something in place. */
export const Disclosure = ({
  label,
  isOpen,
  onChange,
}: DisclosureProps): ReactElement => (
  <Touch
    aria-expanded={isOpen}
    onPress={() => onChange(!isOpen)}
    className="max-w-full justify-center self-start rounded-lg"
  >
    <AppText variant="action" tone="link">
      {label}
    </AppText>
  </Touch>
);
