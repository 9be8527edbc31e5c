import { render, screen } from '@testing-library/react-native';
import { Defs, G, Path, RadialGradient } from 'react-native-svg';

import { SouthernSky } from './hemisphere';
import { Moon } from './Moon';

describe('Moon', () => {
  it.each([
    [false, 'rotate(0)'],
    [true, 'rotate(180)'],
  ])('with a southern sky %s has %s', (isSouthern, transform) => {
    render(
      <SouthernSky value={isSouthern}>
        <Moon phaseAngle={60} size={24} />
      </SouthernSky>,
    );
    const moon = screen
      .UNSAFE_getAllByType(G)
      .find(({ props }) => props.testID === 'moon');
    expect(moon?.props.transform).toBe(transform);
  });

  it('draws a glyph with one path and no gradients', () => {
    render(<Moon phaseAngle={60} size={32} />);
    expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(1);
    expect(screen.UNSAFE_queryByType(Defs)).toBeNull();
  });

  it('gives each large Moon its own gradients', () => {
    render(
      <>
        <Moon phaseAngle={60} size={72} />
        <Moon phaseAngle={60} size={72} />
      </>,
    );
    const ids = screen
      .UNSAFE_getAllByType(RadialGradient)
      .map(({ props }) => props.id);
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids.join('')).toMatch(/^\w+$/);
  });

  it.each([0, 0.01, 45, 85, 90, 179.99, 180, 270, 359.99, 360])(
    'draws only well-formed paths at %d°',
    (angle) => {
      render(<Moon phaseAngle={angle} size={168} />);
      for (const { props } of screen.UNSAFE_getAllByType(Path)) {
        expect(props.d).toMatch(/^M[-\d. MLAZ]+Z$/);
      }
    },
  );
});
