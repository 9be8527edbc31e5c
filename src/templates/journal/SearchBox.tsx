import type { ReactElement } from 'react';

import { changeQuery } from '@/actions/search.actions';
import { TextField } from '@/components/TextField';
import { useSearchStore } from '@/stores/search.store';

export const SearchBox = (): ReactElement => (
  <TextField
    label="Search"
    icon="magnify"
    enterKeyHint="search"
    value={useSearchStore(({ query }) => query)}
    onChangeText={changeQuery}
  />
);
