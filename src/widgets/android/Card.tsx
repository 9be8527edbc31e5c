import type { ReactElement } from 'react';
import type { TextWidgetStyle } from 'react-native-android-widget';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { litPath, MOON_RADIUS, MOON_VIEW_BOX } from '@/helpers/sky/moonShape';
import { spokenCard } from '@/helpers/widgets/cards';
import { colors } from '@/theme/colors';
import type { WidgetCard, WidgetMoon } from '@/types/snapshot';

/** The room in dp that a card's longest words need at a scale of 1. */
const ROOM = { moonWidth: 160, listWidth: 290, height: 130 };
const SMALLEST_SCALE = 0.7;
const LARGEST_SCALE = 2;

const TEXT = {
  title: { fontSize: 12, color: colors.muted },
  headline: { fontSize: 16, color: colors.ink, fontWeight: '600' },
  detail: { fontSize: 12, color: colors.soft },
  countdown: { fontSize: 12, color: colors.chart },
} satisfies Record<string, TextWidgetStyle>;

const LINE = { width: 'match_parent', flexDirection: 'row' } as const;
/** Takes what its neighbour leaves of a line. */
const REST = { width: 0, flex: 1 };

const moonSvg = ({ phaseAngle, turn }: WidgetMoon): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${MOON_VIEW_BOX}">
    <circle r="${MOON_RADIUS}" fill="${colors.raised}"/>
    <path d="${litPath(phaseAngle)}" fill="${colors.moon}" transform="rotate(${turn})"/>
  </svg>`;

interface CardProps {
  card: WidgetCard;
  /** In dp. */
  width: number;
  height: number;
}

/** The library draws this into a picture that cannot scroll, so text follows the widget's size. */
export const Card = ({ card, width, height }: CardProps): ReactElement => {
  const fit = Math.min(
    width / (card.rows.length > 1 ? ROOM.listWidth : ROOM.moonWidth),
    height / ROOM.height,
  );
  const scale = Math.min(Math.max(fit, SMALLEST_SCALE), LARGEST_SCALE);
  const dp = (size: number): number => Math.round(size * scale);

  const words = (text: string, kind: keyof typeof TEXT): ReactElement => (
    <TextWidget
      text={text}
      maxLines={kind === 'title' ? 2 : 1}
      truncate="END"
      allowFontScaling={false}
      style={{ ...TEXT[kind], fontSize: TEXT[kind].fontSize * scale }}
    />
  );

  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={spokenCard(card)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        flexGap: dp(6),
        padding: dp(12),
        borderRadius: 16,
        backgroundColor: colors.page,
      }}
    >
      <FlexWidget style={LINE}>
        <FlexWidget style={REST}>{words(card.title, 'title')}</FlexWidget>
        {card.moon && (
          <SvgWidget
            svg={moonSvg(card.moon)}
            style={{ width: dp(56), height: dp(56) }}
          />
        )}
      </FlexWidget>
      {card.rows.map(({ headline, detail, countdown }) => (
        <FlexWidget key={headline} style={{ width: 'match_parent' }}>
          <FlexWidget style={{ ...LINE, alignItems: 'center' }}>
            <FlexWidget style={REST}>{words(headline, 'headline')}</FlexWidget>
            {countdown && words(countdown, 'countdown')}
          </FlexWidget>
          {words(detail, 'detail')}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
};
