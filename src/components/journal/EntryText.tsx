import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Disclosure } from '@/components/Disclosure';
import type { EntrySection } from '@/helpers/journal/sections';
import { sectionsOf } from '@/helpers/journal/sections';
import { hasMatch } from '@/helpers/text/marks';
import { countOf } from '@/helpers/text/words';
import type { Term } from '@/types/search';

import { Marked } from './Marked';
import type { MatchTarget } from './MatchAnchor';
import { MatchAnchor } from './MatchAnchor';
import { PassageText } from './PassageText';

interface SectionTextProps {
  section: EntrySection;
  terms: readonly Term[];
  target?: MatchTarget;
}

const SectionText = ({
  section: { reflection, passages },
  terms,
  target,
}: SectionTextProps): ReactElement => {
  const unanswered = passages.filter(({ isUnanswered }) => isUnanswered);
  const [isUnfolded, setUnfolded] = useState(() =>
    unanswered.some(({ text }) => hasMatch(text, terms)),
  );
  const matching =
    target && passages.find(({ text }) => hasMatch(text, [target.term]));
  return (
    <View>
      {reflection && (
        <AppText variant="caption" tone="muted" className="pb-2">
          <Marked text={reflection} terms={terms} />
        </AppText>
      )}
      {reflection && target && !matching && (
        <MatchAnchor text={reflection} target={target} />
      )}
      <View className="gap-4">
        {passages.map(
          (passage, index) =>
            (isUnfolded || !passage.isUnanswered) && (
              <PassageText
                key={index}
                passage={passage}
                terms={terms}
                target={passage === matching ? target : undefined}
              />
            ),
        )}
      </View>
      {unanswered.length > 0 && (
        <Disclosure
          label={
            (isUnfolded ? 'Hide ' : '') +
            countOf(unanswered.length, 'unanswered question')
          }
          isOpen={isUnfolded}
          onChange={setUnfolded}
        />
      )}
    </View>
  );
};

interface EntryTextProps {
  body: string;
  terms?: readonly Term[];
  target?: MatchTarget;
}

export const EntryText = ({
  body,
  terms = [],
  target,
}: EntryTextProps): ReactElement => {
  const sections = sectionsOf(body);
  const matching =
    target &&
    sections.find(({ reflection, passages }) =>
      [reflection ?? '', ...passages.map(({ text }) => text)].some((text) =>
        hasMatch(text, [target.term]),
      ),
    );
  return (
    <View className="gap-4">
      {sections.map((section, index) => (
        <SectionText
          key={index}
          section={section}
          terms={terms}
          target={section === matching ? target : undefined}
        />
      ))}
    </View>
  );
};
