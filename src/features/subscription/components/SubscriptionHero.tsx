import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COVER_PHOTOS } from '../../../assets/coverPhotos';
import { Text } from '../../../components/ui/Text';
import { useServices } from '../../../services/ServicesContext';
import { photoColors, sizes, spacing } from '../../../theme/tokens';
import type { Limit } from '../../../utils/LimitError';
import { LIMIT_DESCRIPTIONS } from '../utils/limits';

const TITLES: Record<Limit, string> = {
  activeTrips: 'Room for every trip',
  canvases: 'A page for every day',
  waypoints: 'Every stop on the trail',
  linedPanels: 'Lines for longer stories',
  cloudBackup: 'Keep every trip safe',
};

interface SubscriptionHeroProps {
  /** The limit that the hiker reached, if any. */
  limit: Limit | undefined;
}

export function SubscriptionHero({ limit }: SubscriptionHeroProps): ReactNode {
  const { Gradient } = useServices();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { paddingTop: insets.top }]}>
      <Image
        source={COVER_PHOTOS['autumn-ridge'].source}
        aria-hidden
        style={StyleSheet.absoluteFill}
      />
      {/* The scrim follows the text, because the photo's height depends on the screen. */}
      <View style={styles.caption}>
        <Gradient colors={[photoColors.transparent, photoColors.scrim]} locations={[0, 0.8]} />
        <Text role="heading" variant="title" color="onPrimary">
          {TITLES[limit ?? 'activeTrips']}
        </Text>
        <Text variant="detail" color="onPrimary">
          {limit ? LIMIT_DESCRIPTIONS[limit] : 'Plan further ahead and fill more pages.'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'flex-end', backgroundColor: photoColors.ink },
  caption: { gap: spacing.xxs, padding: spacing.lg, paddingTop: sizes.topBar },
});
