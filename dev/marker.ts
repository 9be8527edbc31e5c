/** Every stand-in carries this, so that `npm run check-release` can find it in a bundle. */
const MARKER = 'earthshine-dev-only';

export const marked = <T extends object>(standIn: T): T =>
  Object.assign(standIn, { [MARKER]: true });
