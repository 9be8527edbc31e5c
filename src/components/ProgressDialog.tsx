import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { View } from 'react-native';

import { keepScreenOn } from '@/services/system.service';

import { Dialog } from './Dialog';

interface ProgressDialogProps {
  label: string;
  share: number;
}

export const ProgressDialog = ({
  label,
  share,
}: ProgressDialogProps): ReactElement => {
  useEffect(keepScreenOn, []);
  return (
    <Dialog title={label} actions={[]} onClose={() => undefined}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(share * 100)}
        className="h-2 overflow-hidden rounded-full bg-raised"
      >
        <View
          className="h-2 min-w-2 rounded-full bg-link"
          style={{ width: `${share * 100}%` }}
        />
      </View>
    </Dialog>
  );
};
