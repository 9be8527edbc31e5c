import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Touch } from './Touch';

interface SegmentsProps<Name extends string> {
  names: readonly Name[];
  chosen: Name;
  onChoose: (name: Name) => void;
}

export const Segments = <Name extends string>({
  names,
  chosen,
  onChoose,
}: SegmentsProps<Name>): ReactElement => (
  <View role="tablist" className="flex-row flex-wrap rounded-lg bg-field p-0.5">
    {names.map((name) => (
      <Touch
        key={name}
        role="tab"
        aria-selected={name === chosen}
        onPress={() => onChoose(name)}
        className={`min-w-12 grow items-center justify-center rounded-md px-2 ${name === chosen ? 'bg-raised' : ''}`}
      >
        <AppText variant="small" tone={name === chosen ? 'ink' : 'muted'}>
          {name}
        </AppText>
      </Touch>
    ))}
  </View>
);
