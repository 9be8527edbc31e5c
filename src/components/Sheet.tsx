import type { ReactElement } from 'react';

import { Overlay } from './Overlay';
import type { SheetProps } from './SheetPanel';
import { SheetPanel } from './SheetPanel';

/** A sheet over the current screen, open for as long as it is mounted. */
export const Sheet = (props: SheetProps): ReactElement => (
  <Overlay onBack={props.onClose}>
    <SheetPanel {...props} />
  </Overlay>
);
