import type { LucideIcon } from 'lucide-react-native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Place } from '../../../api/places';
import { Button } from '../../../components/ui/Button';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useTheme } from '../../../theme/ThemeContext';
import { sizes, spacing } from '../../../theme/tokens';
import { MAX_QUERY_LENGTH, type PlaceSearch, type SearchFailure } from '../hooks/usePlaceSearch';
import { formatPlaceSummary, getPlaceIcon } from '../utils/placeKinds';

const FAILURES: Record<
  SearchFailure,
  { icon: LucideIcon; title: string; message: string; isRetryable: boolean }
> = {
  noResults: {
    icon: SearchX,
    title: 'No places found',
    message: 'Try another spelling, or press and hold the map to drop your own pin.',
    isRetryable: false,
  },
  tooLong: {
    icon: SearchX,
    title: 'That search is too long',
    message: `Use ${MAX_QUERY_LENGTH} characters or fewer.`,
    isRetryable: false,
  },
  timeout: {
    icon: ClockAlert,
    title: 'Search timed out',
    message: 'The signal may be too weak here.',
    isRetryable: true,
  },
  rateLimited: {
    icon: ClockAlert,
    title: 'Too many searches',
    message: 'Wait a minute, then try again.',
    isRetryable: true,
  },
  offline: {
    icon: WifiOff,
    title: 'Map needs internet',
    message: 'You can still press and hold the map to drop a pin.',
    isRetryable: true,
  },
};

interface PlaceResultsProps {
  search: PlaceSearch;
  /** Shown in the card above, so it is left out of the list. */
  selectedPlace: Place | null;
  onOpenPlace(place: Place): void;
}

export function PlaceResults({ search, selectedPlace, onOpenPlace }: PlaceResultsProps): ReactNode {
  const formatters = useFormatters();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();

  if (search.status === 'searching') {
    return (
      <View style={[styles.message, styles.searching]}>
        <ActivityIndicator color={colors.primary} aria-hidden />
        <Text role="alert" variant="detail" color="muted">
          Searching…
        </Text>
      </View>
    );
  }

  if (search.status !== 'found' && search.status !== 'idle') {
    const { icon, title, message, isRetryable } = FAILURES[search.status];
    return (
      <View style={styles.message}>
        {!hasLargeText && (
          <IconTile icon={icon} tone={isRetryable ? 'warning' : 'neutral'} size={sizes.control} />
        )}
        <View accessible role="alert" style={styles.text}>
          <Text variant="subheading" align="center">
            {title}
          </Text>
          <Text variant="detail" color="muted" align="center">
            {message}
          </Text>
        </View>
        {isRetryable && (
          <Button
            label="Retry"
            size="small"
            onPress={search.retrySearch}
            style={styles.retryButton}
          />
        )}
      </View>
    );
  }

  const places = search.places.filter(place => place !== selectedPlace);
  return (
    <>
      {selectedPlace && places.length > 0 && (
        <SectionHeader title="More results" count={places.length} />
      )}
      {places.map(place => (
        <ListRow
          key={place.id}
          icon={getPlaceIcon(place)}
          label={place.name}
          description={[formatPlaceSummary(place, formatters), place.region]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onOpenPlace(place)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  searching: { marginTop: spacing.xxl },
  text: { gap: spacing.xs },
  retryButton: { paddingHorizontal: spacing.xxl },
});
