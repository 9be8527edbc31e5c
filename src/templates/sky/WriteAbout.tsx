import type { ReactElement } from 'react';

import { openEditor } from '@/actions/navigation.actions';
import { Button } from '@/components/Button';

interface WriteAboutProps {
  /** A prompt's or a sky event's. */
  id: string;
}

export const WriteAbout = ({ id }: WriteAboutProps): ReactElement => (
  <Button
    kind="link"
    label="Write about this"
    className="self-start"
    onPress={() => openEditor({ carry: id })}
  />
);
