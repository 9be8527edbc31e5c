import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import { Disclosure } from '@/components/Disclosure';
import { EntryText } from '@/components/journal/EntryText';
import { fromPrompt } from '@/helpers/inspiration/carriables';
import { answerTo } from '@/helpers/inspiration/quoted';
import { formatDayFrom } from '@/helpers/time/format';
import { useDraft } from '@/hooks/useDraft';
import { useAnswersStore } from '@/stores/answers.store';
import type { Prompt } from '@/types/inspiration';

import { Idea } from './Idea';

interface PromptIdeaProps {
  prompt: Prompt;
  note?: string | null;
}

export const PromptIdea = ({ prompt, note }: PromptIdeaProps): ReactElement => {
  const entryAt = useDraft((draft) => draft.entryAt);
  const answered = useAnswersStore(({ answers }) => answers.get(prompt.id));
  const [isOpen, setOpen] = useState(false);
  return (
    <View className="rounded-lg bg-page">
      <Idea
        carried={fromPrompt(prompt)}
        text={prompt.text}
        steps={prompt.steps}
        notes={[
          note,
          answered &&
            `You answered this on ${formatDayFrom(answered.entryAt, entryAt)}`,
        ]}
      />
      {answered && (
        <View className="-mt-3 px-3.5">
          <Disclosure
            label={isOpen ? 'Hide your answer' : 'Read your answer'}
            isOpen={isOpen}
            onChange={setOpen}
          />
          {isOpen && (
            <View className="border-t border-line py-3">
              <EntryText body={answerTo(prompt, answered.body)} />
            </View>
          )}
        </View>
      )}
    </View>
  );
};
