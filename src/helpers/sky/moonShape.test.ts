import { litPath, MOON_RADIUS } from './moonShape';

/** Where the path's two arcs cross the equator, in radii from the centre. */
const crossings = (phaseAngle: number) => {
  const [down, up] = [
    ...litPath(phaseAngle).matchAll(/A([\d.]+) \d+ 0 0 ([01])/g),
  ].map(
    ([, width, cleanupTimer]) =>
      (Number(width) / MOON_RADIUS) * (cleanupTimer === '1' ? 1 : -1),
  );
  return { limb: down, terminator: -up };
};

describe('litPath', () => {
  it.each([1, 45, 90, 135, 179])(
    'lights the right at %d°, while waxing',
    (angle) => {
      expect(crossings(angle).limb).toBe(1);
    },
  );

  it.each([181, 225, 270, 315, 359])(
    'lights the left at %d°, while waning',
    (angle) => {
      expect(crossings(angle).limb).toBe(-1);
    },
  );

  it.each([
    [0, 0],
    [60, 0.25],
    [90, 0.5],
    [120, 0.75],
    [180, 1],
    [240, 0.75],
    [270, 0.5],
    [300, 0.25],
    [360, 0],
  ])('at %d° covers %d of the disc', (angle, share) => {
    const { limb, terminator } = crossings(angle);
    // Half ellipses of one height have areas in proportion to their widths.
    expect(Math.abs(limb - terminator) / 2).toBeCloseTo(share, 3);
  });
});
