import { BackHandler } from 'react-native';

/** Takes over Back until the returned function is called. The latest caller wins. */
export const interceptBack = (onBack: () => void): (() => void) => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
};
