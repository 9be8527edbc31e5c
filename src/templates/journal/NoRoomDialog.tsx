import type { ReactElement } from 'react';

import { dismissForGood } from '@/actions/deleted.actions';
import { Confirmation } from '@/components/Confirmation';
import { useDeletedStore } from '@/stores/deleted.store';

export const NoRoomDialog = (): ReactElement | null => {
  const deleteForGood = useDeletedStore((state) => state.deleteForGood);
  return (
    deleteForGood && (
      <Confirmation
        title="No room in Recently deleted"
        message="A copy could not be stored, so nothing was deleted. You can delete it without one, and it then cannot be recovered."
        action="Delete for good"
        onConfirm={deleteForGood}
        onClose={dismissForGood}
      />
    )
  );
};
