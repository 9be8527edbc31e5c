import type { ComponentProps, ReactElement } from 'react';

import { AppText } from './AppText';

/** A heading below the screen's own. */
export const Heading = (
  props: ComponentProps<typeof AppText>,
): ReactElement => (
  <AppText role="heading" aria-level={2} variant="label" {...props} />
);
