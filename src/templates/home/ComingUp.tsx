import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { nextEvents } from '@/helpers/sky/events';
import { phoneDay } from '@/helpers/time/wallTime';
import { EventRow } from '@/templates/sky/EventRow';

interface ComingUpProps {
  now: number;
}

export const ComingUp = ({ now }: ComingUpProps): ReactElement => (
  <View className="gap-2">
    <View className="-my-2 flex-row flex-wrap items-center gap-x-4">
      <Heading>Coming up</Heading>
      <Button
        kind="link"
        label="All events"
        onPress={() => router.navigate('/events')}
      />
    </View>
    {nextEvents(now).map((event) => (
      <EventRow
        key={event.id}
        event={event}
        today={phoneDay(now)}
        hasLinkBelow
      />
    ))}
  </View>
);
