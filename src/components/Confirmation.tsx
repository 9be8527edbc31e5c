import type { ReactElement } from 'react';

import { Dialog } from './Dialog';

interface ConfirmationProps {
  title: string;
  message: string;
  /** The name of what cannot be undone. */
  action: string;
  onConfirm: () => void;
  /** Called on either answer. */
  onClose: () => void;
}

export const Confirmation = ({
  action,
  onConfirm,
  ...rest
}: ConfirmationProps): ReactElement => (
  <Dialog
    {...rest}
    actions={[
      { label: 'Cancel', kind: 'plain', onPress: rest.onClose },
      {
        label: action,
        kind: 'danger',
        onPress: () => {
          rest.onClose();
          onConfirm();
        },
      },
    ]}
  />
);
