import type { ReactElement } from 'react';

import { changeProfile } from '@/actions/preferences.actions';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { PickerField } from '@/components/PickerField';
import { Section } from '@/components/Section';
import { birthdayProblem, signsOf } from '@/helpers/sky/signs';
import { phoneDay } from '@/helpers/time/wallTime';
import { useNow } from '@/hooks/useNow';
import { useStoredField } from '@/hooks/useStoredField';
import { usePreferencesStore } from '@/stores/preferences.store';
import { CHINESE_SIGNS, ZODIAC_SIGNS } from '@/types/sky';

import { SignRow } from './SignRow';

export const SignsSection = (): ReactElement => {
  const today = phoneDay(useNow());
  const profile = usePreferencesStore((state) => state.profile);
  const { western, chinese } = signsOf(profile);
  const [birthday, changeBirthday] = useStoredField(profile.birthday, (day) => {
    if (!day || !birthdayProblem(day, today))
      return changeProfile({ birthday: day || null });
    // The refused date stays in the field, so no date typed on the way to it may stay in force.
    void changeProfile({ birthday: null });
    return null;
  });
  const problem = birthday && birthdayProblem(birthday, today);

  return (
    <Section title="Signs">
      <PickerField
        label="Birthday"
        mode="date"
        value={birthday}
        lastDay={today}
        onChange={changeBirthday}
      />
      {problem ? <Notice message={`${problem} None is saved.`} /> : null}
      {profile.birthday && (
        <Button
          kind="link"
          label="Remove birthday"
          className="self-start"
          onPress={() => changeBirthday('')}
        />
      )}
      <SignRow
        label="Western sign"
        signs={ZODIAC_SIGNS}
        sign={western}
        chosen={profile.westernSign}
        onChoose={(westernSign) => changeProfile({ westernSign })}
      />
      <SignRow
        label="Chinese sign"
        signs={CHINESE_SIGNS}
        sign={chinese}
        chosen={profile.chineseSign}
        onChoose={(chineseSign) => changeProfile({ chineseSign })}
      />
    </Section>
  );
};
