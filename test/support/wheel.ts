import { screen } from '@testing-library/react-native';

/** How many dots are drawn in each emotion's colour. */
export const dotsOnWheel = () =>
  Object.fromEntries(
    screen
      .queryAllByTestId(/^dots-/)
      .map(({ props }) => [props.testID.slice(5), props.d.match(/M/g).length]),
  );
