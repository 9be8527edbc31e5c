import type { ReactElement } from 'react';

import { fromPrompt } from '@/helpers/inspiration/carriables';
import { answeredAt } from '@/helpers/inspiration/library';
import { formatDayFrom } from '@/helpers/time/format';
import { useDraft } from '@/hooks/useDraft';
import { useAnswersStore } from '@/stores/answers.store';
import type { Prompt } from '@/types/inspiration';

import { Idea } from './Idea';

interface PromptIdeaProps {
  prompt: Prompt;
  note?: string;
}

export const PromptIdea = ({ prompt, note }: PromptIdeaProps): ReactElement => {
  const entryAt = useDraft((draft) => draft.entryAt);
  const answered = useAnswersStore(({ answers }) =>
    answeredAt(prompt, answers),
  );
  return (
    <Idea
      carried={fromPrompt(prompt)}
      text={prompt.text}
      steps={prompt.steps}
      notes={[
        note,
        answered && `You answered this on ${formatDayFrom(answered, entryAt)}`,
      ]}
    />
  );
};
