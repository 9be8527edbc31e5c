import type { ComponentProps, ReactElement } from 'react';
import { useState } from 'react';

import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { Moon } from '@/components/moon/Moon';
import { GLYPH_SIZE, GlyphLine } from '@/components/moon/MoonLine';
import { Touch } from '@/components/Touch';
import { THEME_PROMPTS } from '@/content/themePrompts';
import { startingAt, unansweredFirst } from '@/helpers/inspiration/library';
import { centreAngleOf, phaseLabel } from '@/helpers/sky/moon';
import { useAnswersStore } from '@/stores/answers.store';
import type { Prompt, Theme } from '@/types/inspiration';
import { THEMES } from '@/types/inspiration';
import type { PhaseName } from '@/types/sky';
import { PHASE_NAMES } from '@/types/sky';

import { PromptIdea } from './PromptIdea';

const THEME_ICONS: Record<Theme, IconName> = {
  'Any night': 'star-four-points-outline',
  'Hard days': 'weather-cloudy',
};

interface PromptGroupProps extends Omit<
  ComponentProps<typeof GlyphLine>,
  'icon'
> {
  prompts: readonly Prompt[];
  startsOpen?: boolean;
}

const PromptGroup = ({
  prompts,
  startsOpen = false,
  ...face
}: PromptGroupProps): ReactElement => {
  const answers = useAnswersStore((state) => state.answers);
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <>
      <Touch
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="pr-3"
      >
        <GlyphLine {...face} icon={isOpen ? 'chevron-down' : 'chevron-right'} />
      </Touch>
      {isOpen &&
        unansweredFirst(prompts, answers).map((prompt) => (
          <PromptIdea key={prompt.id} prompt={prompt} />
        ))}
    </>
  );
};

interface PromptGroupsProps {
  prompts: readonly Prompt[];
  ownPhase: PhaseName;
  hasThemes?: boolean;
}

/** The entry's own phase, then the groups that suit any Moon, then the rest of the cycle. */
export const PromptGroups = ({
  prompts,
  ownPhase,
  hasThemes,
}: PromptGroupsProps): ReactElement => {
  const [own, ...others] = startingAt(PHASE_NAMES, ownPhase).map((phase) => (
    <PromptGroup
      key={phase}
      glyph={<Moon phaseAngle={centreAngleOf(phase)} size={GLYPH_SIZE} />}
      label={phaseLabel(phase)}
      detail={phase === ownPhase ? 'This entry’s phase' : undefined}
      startsOpen={phase === ownPhase}
      prompts={prompts.filter(({ phaseName }) => phaseName === phase)}
    />
  ));
  return (
    <>
      {own}
      {hasThemes &&
        THEMES.map((name) => (
          <PromptGroup
            key={name}
            glyph={<Icon name={THEME_ICONS[name]} size={GLYPH_SIZE} />}
            label={name}
            prompts={THEME_PROMPTS.filter(({ theme }) => theme === name)}
          />
        ))}
      {others}
    </>
  );
};
