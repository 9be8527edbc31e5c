import type { ReactElement } from 'react';

import { useIsOnOpenTab } from '@/hooks/useVisibility';

import { Overlay } from './Overlay';
import type { SheetProps } from './SheetPanel';
import { SheetPanel } from './SheetPanel';

/** A sheet over the current screen, open for as long as it is mounted. */
export const Sheet = (props: SheetProps): ReactElement | null =>
  // Folding a tablet turns a pane into a sheet, also in a tab that is out of sight.
  useIsOnOpenTab() ? (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  ) : null;
