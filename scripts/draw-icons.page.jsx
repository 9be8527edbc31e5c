// The page that draw-icons.mjs photographs.
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { Moon } from '@/components/moon/Moon';
import { litPath, MOON_VIEW_BOX } from '@/helpers/sky/moonShape';
import { colors } from '@/theme/colors';
import { moonColors } from '@/theme/moonColors';

const CRESCENT = 52;

// Android keeps only the alpha of a notification's icon.
const Stencil = ({ size }) => (
  <svg width={size} height={size} viewBox={MOON_VIEW_BOX} fill="white">
    <circle r={100} opacity={0.3} />
    <path d={litPath(CRESCENT + 10)} />
  </svg>
);

// On a home screen the seas would break up the crescent without this.
const Glare = () => (
  <svg
    viewBox={MOON_VIEW_BOX}
    style={{ position: 'absolute', inset: 0, overflow: 'visible' }}
  >
    <path
      d={litPath(CRESCENT - 2)}
      fill={moonColors.sunlit}
      opacity={0.6}
      style={{ filter: 'blur(2px)' }}
    />
  </svg>
);

const Icon = ({ pixels, moon, ground, glows, isStencil }) => (
  <div
    style={{
      display: 'grid',
      placeItems: 'center',
      height: pixels,
      background: ground && colors.page,
      borderRadius: ground === 'round' ? '50%' : 0,
    }}
  >
    <div
      style={{
        display: 'flex',
        position: 'relative',
        rotate: '28deg',
        borderRadius: '50%',
        boxShadow: glows && `0 0 ${moon / 8}px ${moonColors.earthshine}`,
      }}
    >
      {isStencil ? (
        <Stencil size={moon} />
      ) : (
        <>
          <Moon phaseAngle={CRESCENT} size={moon} />
          <Glare />
        </>
      )}
    </div>
  </div>
);

const root = createRoot(document.querySelector('main'));
window.draw = (icon) => flushSync(() => root.render(<Icon {...icon} />));
