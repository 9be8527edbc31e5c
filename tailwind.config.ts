import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import defaults from 'tailwindcss/defaultTheme';

import { colors } from './src/theme/colors';
import { DIALOG_WIDTH, READING_WIDTH } from './src/theme/sizes';

// In pixels, so that large text grows only the text, as it does on a phone.
const spacing = Object.fromEntries(
  Object.keys(defaults.spacing).map((step) => [
    step,
    step === 'px' ? '1px' : `${Number(step) * 4}px`,
  ]),
);

export default {
  content: ['./src/{components,templates}/**/*.tsx'],
  presets: [nativewind],
  // The development web build crashes on the default, 'media'.
  darkMode: 'class',
  theme: {
    spacing,
    extend: {
      colors,
      fontSize: { entry: ['1.0625rem', '1.647rem'] },
      maxWidth: { reading: `${READING_WIDTH}px`, dialog: `${DIALOG_WIDTH}px` },
    },
  },
} satisfies Config;
