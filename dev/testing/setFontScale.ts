import { Dimensions } from 'react-native';

/** Sets the system's text size for the components that render next. */
export function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
