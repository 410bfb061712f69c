import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import emptyTripsImage from '../../../assets/images/empty-trips.svg';
import { Screen } from '../../../components/common/Screen';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { UnderlineTabs } from '../../../components/ui/UnderlineTabs';
import type { TripSummary } from '../../../database/repositories/tripSummaries';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/tokens';
import type { IsoDate } from '../../../utils/dates';
import { TripHeroCard } from '../components/TripHeroCard';
import { TripRow } from '../components/TripRow';
import { groupTrips } from '../utils/tripSchedule';
import { styles } from './TripsScreen.styles';

const EMPTY_TABS = {
  upcoming: {
    icon: Signpost,
    title: 'Nothing else planned yet',
    message: 'Tap New to start your next trip.',
  },
  past: {
    icon: BookOpen,
    title: 'No finished trips yet',
    message: 'They’re kept here, with their journals.',
  },
};

interface TripsScreenViewProps {
  trips: readonly TripSummary[];
  today: IsoDate;
  /** Notices about the subscription or the backup. */
  banners?: ReactNode;
  onCreateTrip(): void;
  onImportTrip(): void;
  onOpenTrip(trip: TripSummary): void;
  onDeleteTrip(trip: TripSummary): void;
  onOpenSettings(): void;
}

function TripList({ trips, today, onOpenTrip, onDeleteTrip }: TripsScreenViewProps): ReactNode {
  const groups = groupTrips(trips, today);
  const [chosenTab, setChosenTab] = useState<'upcoming' | 'past'>();
  const selectedTab = chosenTab ?? (groups.hero ? 'upcoming' : 'past');
  const emptyTab = EMPTY_TABS[selectedTab];
  const itemProps = { today, onOpen: onOpenTrip, onDelete: onDeleteTrip };

  return (
    <FlashList
      data={groups[selectedTab]}
      keyExtractor={trip => trip.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <TripRow trip={item} {...itemProps} />}
      ListHeaderComponent={
        <>
          {groups.hero && <TripHeroCard trip={groups.hero} {...itemProps} />}
          <UnderlineTabs
            tabs={[
              { value: 'upcoming', label: 'Upcoming', count: groups.upcoming.length },
              { value: 'past', label: 'Past', count: groups.past.length },
            ]}
            selectedValue={selectedTab}
            onSelect={setChosenTab}
          />
        </>
      }
      ListEmptyComponent={
        <View style={styles.emptyTab}>
          <IconTile icon={emptyTab.icon} size={52} />
          <View>
            <Text variant="subheading" align="center">
              {emptyTab.title}
            </Text>
            <Text color="muted" align="center">
              {emptyTab.message}
            </Text>
          </View>
        </View>
      }
    />
  );
}

export function TripsScreenView(props: TripsScreenViewProps): ReactNode {
  const { trips, banners, onCreateTrip, onImportTrip, onOpenSettings } = props;
  const hasTrips = trips.length > 0;

  return (
    <Screen>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="display"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          Trips
        </Text>
        <IconButton icon={Settings} label="Settings" onPress={onOpenSettings} />
        {hasTrips && (
          <Button
            size="small"
            icon={Plus}
            label="New"
            onPress={onCreateTrip}
            style={styles.newButton}
          />
        )}
      </View>
      {banners}
      {hasTrips ? (
        <TripList {...props} />
      ) : (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            illustration={
              <Image
                source={emptyTripsImage}
                contentFit="contain"
                aria-hidden
                style={styles.illustration}
              />
            }
            title="Plan your first trip"
            message="A weekend loop or a summer on the trail. Start with a name and two dates."
          >
            <Button icon={Plus} label="New" onPress={onCreateTrip} />
          </EmptyState>
          <Button variant="link" size="small" label="Import a trip file" onPress={onImportTrip} />
        </ScrollView>
      )}
    </Screen>
  );
}
