import type { SignCardText } from '@/helpers/inspiration/signCard';
import { signCardFor } from '@/helpers/inspiration/signCard';
import { signsOf } from '@/helpers/sky/signs';
import { useAnswersStore } from '@/stores/answers.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import type { ZodiacSign } from '@/types/sky';

export const useSignCard = (moonSign: ZodiacSign, day: string): SignCardText =>
  signCardFor(
    signsOf(usePreferencesStore(({ profile }) => profile)),
    moonSign,
    day,
    useAnswersStore(({ answers }) => answers),
  );
