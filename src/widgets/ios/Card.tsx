import {
  Circle,
  Ellipse,
  HStack,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  background,
  clipped,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  rotationEffect,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetCard, WidgetMoon } from '@/types/snapshot';

/** iOS gives no props to the placeholder that it shows while a widget loads. */
interface CardProps {
  card?: WidgetCard;
  palette?: Record<
    'page' | 'ink' | 'soft' | 'muted' | 'chart' | 'moon' | 'raised',
    string
  >;
}

/**
 * The directive turns this function into text, which the widget extension runs on its
 * own. It can name only its arguments and the parts of @expo/ui, so colours come as props.
 */
export const Card = (
  { card, palette }: CardProps,
  { widgetRenderingMode, widgetContentMargins }: WidgetEnvironment,
): ReactElement => {
  'widget';
  if (!card || !palette)
    return <Spacer modifiers={[containerBackground('black', 'widget')]} />;

  const words = (
    text: string,
    textStyle: 'headline' | 'caption',
    color: string,
    lines: number,
  ): ReactElement => (
    <Text
      modifiers={[
        font({ textStyle }),
        foregroundStyle(color),
        lineLimit(lines),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );

  // A widget cannot draw a path: this is a lit half disc, with an ellipse for the terminator.
  const moon = ({ phaseAngle, turn }: WidgetMoon): ReactElement => {
    const size = 56;
    const box = (width: number): ReturnType<typeof frame> =>
      frame({ width, height: size, alignment: 'trailing' });
    const bulge = Math.cos((phaseAngle * Math.PI) / 180);
    return (
      <ZStack modifiers={[rotationEffect(turn + (phaseAngle > 180 ? 180 : 0))]}>
        <Circle modifiers={[foregroundStyle(palette.raised), box(size)]} />
        <Circle
          modifiers={[
            foregroundStyle(palette.moon),
            box(size),
            box(size / 2),
            clipped(),
            box(size),
          ]}
        />
        <Ellipse
          modifiers={[
            foregroundStyle(bulge > 0 ? palette.raised : palette.moon),
            box(size * Math.abs(bulge)),
          ]}
        />
      </ZStack>
    );
  };

  // iOS 16 has neither margins of its own nor a container background.
  const ground = widgetContentMargins
    ? [containerBackground(palette.page, 'widget')]
    : [padding({ all: 16 }), background(palette.page)];
  // A tinted home screen gives all shapes one colour, in which every Moon would look full.
  const isTinted = widgetRenderingMode === 'accented';

  return (
    <VStack
      alignment="leading"
      spacing={4}
      // Spreading would call a Babel helper, which the extension lacks.
      modifiers={ground.concat(
        dynamicTypeSize({ max: 'xLarge' }),
        accessibilityElement('combine'),
      )}
    >
      <HStack alignment="top" spacing={0}>
        {words(card.title, 'caption', palette.muted, 2)}
        <Spacer minLength={4} />
        {card.moon && !isTinted && moon(card.moon)}
      </HStack>
      <Spacer minLength={0} />
      {card.rows.map(({ headline, detail, countdown }) => (
        <VStack key={headline} alignment="leading" spacing={0}>
          <HStack spacing={0}>
            {words(headline, 'headline', palette.ink, 1)}
            <Spacer minLength={0} />
            {countdown && words(countdown, 'caption', palette.chart, 1)}
          </HStack>
          {words(detail, 'caption', palette.soft, 1)}
        </VStack>
      ))}
    </VStack>
  );
};
