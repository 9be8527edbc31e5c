import type { ReactElement } from 'react';
import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Heading } from '@/components/Heading';
import { EntryText } from '@/components/journal/EntryText';
import { LunarDetailsPanel } from '@/components/journal/LunarDetailsPanel';
import { Marked } from '@/components/journal/Marked';
import { RecordedEmotions } from '@/components/journal/RecordedEmotions';
import { hasMatch } from '@/helpers/text/marks';
import { termKey } from '@/helpers/text/terms';
import { formatMoment } from '@/helpers/time/format';
import { useHour12 } from '@/hooks/usePreferences';
import type { Reader } from '@/hooks/useReader';
import { useSwipeSideways } from '@/hooks/useSwipeSideways';
import type { Term } from '@/types/search';

import { EntryActions } from './EntryActions';
import { LastTimeLink } from './LastTimeLink';

/** A match lower than this share of the window is scrolled up, to half that depth. */
const LOWEST_MATCH = 0.5;

interface EntryContentProps {
  reader: Reader;
  terms?: readonly Term[];
  /** Beside a list, rather than in a sheet. */
  isPane?: boolean;
}

const OneEntry = ({
  reader: { entry, goEarlier, goLater, visit },
  terms = [],
  isPane,
}: EntryContentProps): ReactElement => {
  const hour12 = useHour12();
  const lowest = useWindowDimensions().height * LOWEST_MATCH;
  const swipe = useSwipeSideways(goEarlier, goLater);
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const column = `w-full max-w-reading self-center ${isPane ? 'px-[5%]' : 'px-4'}`;

  const term = terms.find((each) => !hasMatch(entry.title, [each]));
  const reveal = (anchor: View): Promise<void> =>
    new Promise((resolve) => {
      if (!content.current) return resolve();
      anchor.measureLayout(content.current, (_x, y, _width, height) => {
        scrollView.current?.scrollTo({
          y: y + height > lowest ? y + height - lowest / 2 : 0,
          animated: false,
        });
        resolve();
      });
    });

  return (
    <View className="flex-1">
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        contentContainerClassName="grow"
      >
        <GestureDetector
          gesture={swipe}
          touchAction="pan-y"
          userSelect="auto"
          enableContextMenu
        >
          <View collapsable={false} className="grow">
            <View
              ref={content}
              collapsable={false}
              className={`gap-4 pb-1 ${column}`}
            >
              <LunarDetailsPanel moment={entry} />
              <View className="gap-0.5">
                {entry.title.trim() ? (
                  <Heading selectable variant="title">
                    <Marked text={entry.title} terms={terms} />
                  </Heading>
                ) : null}
                <AppText variant="small" tone="muted">
                  {formatMoment(entry.entryAt, 'dddd D MMMM YYYY', hour12)}
                </AppText>
              </View>
              <RecordedEmotions emotions={entry.emotions} />
              <EntryText
                key={terms.map(termKey).join()}
                body={entry.body}
                terms={terms}
                target={term && { term, reveal }}
              />
              <LastTimeLink entry={entry} onOpen={visit} />
            </View>
          </View>
        </GestureDetector>
      </ScrollView>
      <View className={column}>
        <EntryActions entry={entry} />
      </View>
    </View>
  );
};

/** An entry beside its Moon. Each one starts at its top, or at its match. */
export const EntryContent = (props: EntryContentProps): ReactElement => (
  <OneEntry key={props.reader.entry.id} {...props} />
);
