import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { IconButton } from '@/components/IconButton';
import { SafeFrame } from '@/components/SafeFrame';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBack } from '@/hooks/useBack';
import { useIsShort } from '@/hooks/useLayout';

/** In a lower window the picture shrinks, to leave the words their room. */
const FULL_PICTURE_FROM = 720;

export interface Step {
  title: string;
  text: string;
  picture?: ReactNode;
  /** Settings to fill in, which makes the step one to skip by itself. */
  form?: ReactNode;
}

interface StepBackProps {
  onBack: () => void;
}

const StepBack = ({ onBack }: StepBackProps): ReactElement => {
  useBack(onBack);
  return <IconButton icon="arrow-left" label="Back" onPress={onBack} />;
};

interface StepsProps {
  steps: readonly Step[];
  onDone: () => void;
}

export const Steps = ({ steps, onDone }: StepsProps): ReactElement => {
  const isShort = useIsShort();
  const isLow = useWindowDimensions().height < FULL_PICTURE_FROM;
  const [at, setAt] = useState(0);
  const { title, text, picture, form } = steps[at];
  useAnnouncement(title);
  const goTo = (index: number): void =>
    steps[index] ? setAt(index) : onDone();
  const skip = (): void =>
    goTo(steps.findIndex((step, index) => index > at && step.form));

  return (
    <SafeFrame>
      <View className="w-full max-w-[440px] flex-1 self-center">
        <View className="flex-row items-center p-1.5">
          {at > 0 && <StepBack onBack={() => setAt(at - 1)} />}
          <Button
            kind="link"
            label="Skip"
            className="ml-auto px-2.5"
            onPress={skip}
          />
        </View>
        <Column key={at} className="justify-center gap-3 px-4 pb-4">
          {picture && !isShort && (
            <View
              aria-hidden
              className={`h-64 items-center justify-center ${isLow ? '-my-10' : ''}`}
              style={{ transform: [{ scale: isLow ? 0.7 : 1 }] }}
            >
              {picture}
            </View>
          )}
          <AppText role="heading" variant="title" className="text-center">
            {title}
          </AppText>
          <AppText tone="soft" className="pb-2 text-center">
            {text}
          </AppText>
          {form}
        </Column>
        <View className="gap-4 p-4">
          <View
            accessible
            role="img"
            aria-label={`Step ${at + 1} of ${steps.length}`}
            className="flex-row justify-center gap-2"
          >
            {steps.map((step, index) => (
              <View
                key={step.title}
                className={`h-1.5 rounded-full ${index === at ? 'w-5 bg-link' : 'w-1.5 bg-handle'}`}
              />
            ))}
          </View>
          <Button label="Continue" onPress={() => goTo(at + 1)} />
        </View>
      </View>
    </SafeFrame>
  );
};
