import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { EntryText } from '@/components/journal/EntryText';
import { fromNewMoonEntry } from '@/helpers/inspiration/carriables';
import { newMoonEntries } from '@/helpers/inspiration/library';
import { excerptOf } from '@/helpers/journal/excerpt';
import { formatDay } from '@/helpers/time/format';
import { useJournalStore } from '@/stores/journal.store';
import type { Entry, Moment } from '@/types/entry';

import { Idea } from './Idea';

const AT_A_TIME = 2;

interface NewMoonIdeaProps {
  entry: Entry;
}

const NewMoonIdea = ({ entry }: NewMoonIdeaProps): ReactElement => {
  const [isOpen, setOpen] = useState(false);
  return (
    <View className="rounded-lg bg-page">
      <Idea
        carried={fromNewMoonEntry(entry)}
        text={excerptOf(entry.body, [])}
        notes={[
          [formatDay(entry.entryAt, 'ddd D MMMM'), entry.title]
            .filter(Boolean)
            .join(' · '),
        ]}
      />
      <View className="-mt-2 px-3.5">
        <Button
          kind="link"
          label={isOpen ? 'Hide the entry' : 'Read the entry'}
          onPress={() => setOpen(!isOpen)}
          className="self-start"
        />
        {isOpen && (
          <View className="border-t border-line py-3">
            <EntryText body={entry.body} />
          </View>
        )}
      </View>
    </View>
  );
};

interface NewMoonIdeasProps {
  moment: Moment;
}

export const NewMoonIdeas = ({
  moment,
}: NewMoonIdeasProps): ReactElement | null => {
  const found = useJournalStore(
    useShallow(({ entries }) => newMoonEntries(entries, moment)),
  );
  const [shown, setShown] = useState(AT_A_TIME);
  return found.length ? (
    <>
      <Heading className="pt-1">What you wrote at the New Moon</Heading>
      {found.slice(0, shown).map((entry) => (
        <NewMoonIdea key={entry.id} entry={entry} />
      ))}
      {found.length > shown && (
        <Button
          kind="link"
          label="More from the New Moon"
          onPress={() => setShown(shown + 5 * AT_A_TIME)}
          className="self-start"
        />
      )}
    </>
  ) : null;
};
