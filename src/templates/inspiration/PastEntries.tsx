import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Batches } from '@/components/Batches';
import { Heading } from '@/components/Heading';
import { Icon } from '@/components/Icon';
import { Moon } from '@/components/moon/Moon';
import { Touch } from '@/components/Touch';
import { fromEntry } from '@/helpers/inspiration/carriables';
import { emotionsText } from '@/helpers/journal/entries';
import { shortNameOf } from '@/helpers/journal/excerpt';
import { paragraphsOf } from '@/helpers/text/quotes';
import { formatDay } from '@/helpers/time/format';
import type { Entry } from '@/types/entry';

import { OwnWords } from './OwnWords';

interface EntryPartsProps {
  entry: Entry;
}

const EntryParts = ({ entry }: EntryPartsProps): ReactElement => {
  const title = entry.title.trim();
  return (
    <>
      {title ? (
        <View className="border-t border-line">
          <OwnWords
            text={title}
            caption="Title"
            carried={fromEntry(entry, title)}
          />
        </View>
      ) : null}
      <Batches items={paragraphsOf(entry.body)} moreLabel="Read on">
        {({ isQuote, text }, index) => (
          <View key={index} className="border-t border-line">
            {isQuote ? (
              <AppText variant="small" tone="quote" className="py-2.5 italic">
                {text}
              </AppText>
            ) : (
              <OwnWords text={text} carried={fromEntry(entry, text)} />
            )}
          </View>
        )}
      </Batches>
      {entry.emotions.length > 0 && (
        <AppText variant="caption" tone="muted" className="pb-3">
          {emotionsText(entry)}
        </AppText>
      )}
    </>
  );
};

interface PastEntryProps extends EntryPartsProps {
  datePattern: string;
}

const PastEntry = ({ entry, datePattern }: PastEntryProps): ReactElement => {
  const [isOpen, setOpen] = useState(false);
  return (
    <View className="rounded-lg bg-page px-3.5">
      <Touch
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="flex-row items-center gap-2.5 py-2.5"
      >
        <Moon phaseAngle={entry.phaseAngle} size={22} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <AppText
            variant="label"
            numberOfLines={1}
            className="min-w-32 flex-1"
          >
            {shortNameOf(entry)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {formatDay(entry.entryAt, datePattern)}
          </AppText>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touch>
      {isOpen && <EntryParts entry={entry} />}
    </View>
  );
};

interface PastEntriesProps {
  title: string;
  entries: readonly Entry[];
  /** How many show at first. */
  first?: number;
  datePattern?: string;
}

/** Entries to read in place. Each paragraph and title carries in. */
export const PastEntries = ({
  title,
  entries,
  first,
  datePattern = 'ddd D',
}: PastEntriesProps): ReactElement => (
  <>
    <Heading className="pt-1">{title}</Heading>
    <Batches items={entries} first={first} moreLabel="More entries">
      {(entry) => (
        <PastEntry key={entry.id} entry={entry} datePattern={datePattern} />
      )}
    </Batches>
  </>
);
