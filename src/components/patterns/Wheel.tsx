import type { ReactElement } from 'react';
import { useRef } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Moon } from '@/components/moon/Moon';
import { Touch } from '@/components/Touch';
import type { Point } from '@/helpers/insights/wheel';
import {
  angleAt,
  entriesAtPoint,
  isNearAngle,
  isOnRing,
  pointAt,
  RIM,
} from '@/helpers/insights/wheel';
import { centreAngleOf, phaseLabel } from '@/helpers/sky/moon';
import { countEntries, formatNumber } from '@/helpers/text/words';
import type { Entry } from '@/types/entry';
import type { EntryPick } from '@/types/patterns';
import { PHASE_NAMES } from '@/types/sky';

import { WheelChart } from './WheelChart';

const THUMB = 44;

interface WheelProps {
  entries: readonly Entry[];
  nowAngle: number;
  /** With the ring of Moons. */
  size: number;
  onOpen: (id: string) => void;
  onList: (pick: EntryPick) => void;
}

export const Wheel = ({
  entries,
  nowAngle,
  size,
  onOpen,
  onList,
}: WheelProps): ReactElement => {
  const touched = useRef<Point>({ x: 0, y: 0 });
  const chartSize = size - 2 * THUMB;
  const unitsPerPixel = (2 * RIM) / chartSize;

  const tap = (): void => {
    const reach = (THUMB / 2) * unitsPerPixel;
    const found = entriesAtPoint(entries, touched.current, reach);
    // An entry that is given another date leaves the point.
    const angles = new Map(found.map(({ id, phaseAngle }) => [id, phaseAngle]));
    if (found.length === 1) onOpen(found[0].id);
    else if (found.length)
      onList({
        title: 'At this point',
        includes: ({ id, phaseAngle }) => angles.get(id) === phaseAngle,
      });
  };
  const hold = (): void => {
    if (!isOnRing(touched.current)) return;
    const angle = angleAt(touched.current);
    onList({
      title: 'Nearby entries',
      includes: (entry) => isNearAngle(entry, angle),
    });
  };

  return (
    <View
      className="items-center justify-center self-center"
      style={{ width: size, height: size }}
    >
      <Pressable
        role="img"
        aria-label={`Lunar wheel, ${countEntries(entries.length)}`}
        tabIndex={-1}
        // Only this event says where the touch is on every platform.
        onPressIn={({ nativeEvent: { locationX, locationY } }) => {
          touched.current = {
            x: locationX * unitsPerPixel - RIM,
            y: locationY * unitsPerPixel - RIM,
          };
        }}
        onPress={tap}
        onLongPress={hold}
      >
        <View className="pointer-events-none items-center justify-center">
          <WheelChart entries={entries} nowAngle={nowAngle} size={chartSize} />
          <View className="absolute items-center">
            <AppText variant="title" isCapped>
              {formatNumber(entries.length)}
            </AppText>
            <AppText variant="caption" tone="muted" isCapped>
              {entries.length === 1 ? 'entry' : 'entries'}
            </AppText>
          </View>
        </View>
      </Pressable>
      {PHASE_NAMES.map((phase) => {
        const radius = (size - THUMB) / 2;
        const { x, y } = pointAt(centreAngleOf(phase), radius);
        return (
          <Touch
            key={phase}
            aria-label={`${phaseLabel(phase)} entries`}
            onPress={() =>
              onList({
                title: phaseLabel(phase),
                includes: ({ phaseName }) => phaseName === phase,
              })
            }
            className="absolute w-11 items-center justify-center rounded-full"
            style={{ left: radius + x, top: radius + y }}
          >
            <Moon phaseAngle={centreAngleOf(phase)} size={26} />
          </Touch>
        );
      })}
    </View>
  );
};
