import type { ReactElement } from 'react';

import { openEditor } from '@/actions/navigation.actions';
import { Column } from '@/components/Column';
import { Panes } from '@/components/Panes';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TodaysMoon } from '@/components/sky/TodaysMoon';
import { WriteButton } from '@/components/WriteButton';
import { lunarDetailsAt } from '@/helpers/sky/moon';
import { formatDay } from '@/helpers/time/format';
import { phoneDay, phoneTime } from '@/helpers/time/wallTime';
import { useIsShort, useIsWide } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { useLocation } from '@/hooks/usePreferences';
import { JournalNotice } from '@/templates/journal/JournalNotice';
import { SettingsButton } from '@/templates/settings/SettingsButton';
import { RiseAndSet } from '@/templates/sky/RiseAndSet';

import { ComingUp } from './ComingUp';
import { JournalLinks } from './JournalLinks';
import { SignCard } from './SignCard';

export const Home = (): ReactElement => {
  const now = useNow();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const location = useLocation();
  const today = phoneDay(now);
  const moon = lunarDetailsAt(now);

  const restOfDay = (
    <>
      <JournalLinks moment={{ ...moon, entryAt: phoneTime(now) }} />
      <SignCard moonSign={moon.moonSign} day={today} />
      <ComingUp now={now} />
      <RiseAndSet />
    </>
  );

  return (
    <>
      <Panes
        second={
          <Column className="justify-center gap-5 px-5 pb-24 pt-6">
            {restOfDay}
          </Column>
        }
      >
        <ScreenHeader
          title={formatDay(today, 'dddd D MMMM')}
          subtitle={location?.name}
        >
          <SettingsButton />
        </ScreenHeader>
        <Column
          className={`gap-3 px-4 pb-24 pt-1 ${isWide ? 'justify-center' : ''}`}
        >
          <JournalNotice />
          <TodaysMoon
            moon={moon}
            now={now}
            size={isWide && !isShort ? 240 : 168}
          />
          {!isWide && restOfDay}
        </Column>
      </Panes>
      <WriteButton onPress={openEditor} />
    </>
  );
};
