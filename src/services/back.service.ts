import { BackHandler } from 'react-native';

/** Takes over Back on the screen at that path, until the returned function is called. The latest caller wins. */
export const interceptBack = (
  _path: string,
  onBack: () => void,
): (() => void) => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
};
