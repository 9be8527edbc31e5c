import type { ReactElement } from 'react';
import { Fragment, useState } from 'react';

import { MoonLine } from '@/components/moon/MoonLine';
import { Touch } from '@/components/Touch';
import { phasesFrom, unansweredFirst } from '@/helpers/inspiration/library';
import { centreAngleOf, phaseLabel } from '@/helpers/sky/moon';
import { toggled } from '@/helpers/toggled';
import { useAnswersStore } from '@/stores/answers.store';
import type { Prompt } from '@/types/inspiration';
import type { PhaseName } from '@/types/sky';

import { PromptIdea } from './PromptIdea';

interface PhaseGroupsProps {
  prompts: readonly Prompt[];
  ownPhase: PhaseName;
}

export const PhaseGroups = ({
  prompts,
  ownPhase,
}: PhaseGroupsProps): ReactElement[] => {
  const answers = useAnswersStore((state) => state.answers);
  const [open, setOpen] = useState([ownPhase]);
  return phasesFrom(ownPhase).map((phase) => (
    <Fragment key={phase}>
      <Touch
        aria-expanded={open.includes(phase)}
        onPress={() => setOpen(toggled(open, phase))}
        className="pr-3"
      >
        <MoonLine
          phaseAngle={centreAngleOf(phase)}
          label={phaseLabel(phase)}
          detail={phase === ownPhase ? 'This entry’s phase' : undefined}
          icon={open.includes(phase) ? 'chevron-down' : 'chevron-right'}
        />
      </Touch>
      {open.includes(phase) &&
        unansweredFirst(
          prompts.filter(({ phaseName }) => phaseName === phase),
          answers,
        ).map((prompt) => <PromptIdea key={prompt.id} prompt={prompt} />)}
    </Fragment>
  ));
};
