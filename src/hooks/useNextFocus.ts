import { useNavigation } from '@react-navigation/native';

/** Returns a function that calls `onFocus` once, the next time the calling screen gains focus. */
export function useNextFocus(): (onFocus: () => void) => void {
  const navigation = useNavigation();

  return onFocus => {
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      onFocus();
    });
  };
}
