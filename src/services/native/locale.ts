import { getCalendars, getLocales } from 'expo-localization';
import type { Locale } from '../locale';

export const locale: Locale = {
  getFormatOptions() {
    const [{ languageTag, measurementSystem }] = getLocales();
    return {
      languageTag,
      unitSystem: measurementSystem === 'us' ? 'imperial' : 'metric',
      uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    };
  },
};
