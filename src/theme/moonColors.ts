export const moonColors = {
  sunlit: '#eae7df',
  highlight: '#ffffff',
  sea: '#10151e',
  shadow: '#14161c',
  earthshine: '#2c323c',
  earthshineLimb: '#39414e',
  /** Lighter than a large Moon's, so that a small New Moon shows on every surface. */
  glyphEarthshine: '#383f4a',
} as const;
