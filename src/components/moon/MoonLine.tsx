import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';

import { Moon } from './Moon';

export const GLYPH_SIZE = 30;

interface GlyphLineProps {
  glyph: ReactElement;
  label: string;
  detail?: string;
  icon: IconName;
  /** Goes before the icon. */
  children?: ReactNode;
}

/** The face of a button that leads with a picture. */
export const GlyphLine = ({
  glyph,
  label,
  detail,
  icon,
  children,
}: GlyphLineProps): ReactElement => (
  <View className="shrink grow flex-row items-center gap-3">
    {glyph}
    <View className="flex-1">
      <AppText>{label}</AppText>
      {detail ? (
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      ) : null}
    </View>
    {children}
    <Icon name={icon} />
  </View>
);

interface MoonLineProps extends Omit<GlyphLineProps, 'glyph'> {
  phaseAngle: number;
}

export const MoonLine = ({
  phaseAngle,
  ...rest
}: MoonLineProps): ReactElement => (
  <GlyphLine
    {...rest}
    glyph={<Moon phaseAngle={phaseAngle} size={GLYPH_SIZE} />}
  />
);
