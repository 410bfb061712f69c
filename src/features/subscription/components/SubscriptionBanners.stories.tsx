import type { Meta, StoryObj } from '@storybook/react';
import { millisecondsInDay } from 'date-fns/constants';
import { ScrollView, StyleSheet } from 'react-native';
import { NOW } from '../../../../dev/fixtures/records';
import { createCallbacks, withPreparation } from '../../../../dev/fixtures/storyHelpers';
import { Screen } from '../../../components/common/Screen';
import { updateUser } from '../../../database/repositories/users';
import { spacing } from '../../../theme/tokens';
import { EntitlementBanner } from './EntitlementBanner';
import { ReadOnlyBanner } from './ReadOnlyBanner';

export default { title: 'Subscription/Banners' } satisfies Meta;

const callbacks = createCallbacks('onUpgrade');

export const All: StoryObj = {
  decorators: withPreparation(async ({ openDatabase }) =>
    updateUser(openDatabase(), {
      entitlement: 'plus',
      unverifiedSince: NOW - 5 * millisecondsInDay,
    }),
  ),
  render: () => (
    <Screen>
      <ScrollView contentContainerStyle={styles.list}>
        <EntitlementBanner />
        <ReadOnlyBanner limit="activeTrips" {...callbacks} />
        <ReadOnlyBanner limit="canvases" {...callbacks} />
        <ReadOnlyBanner limit="waypoints" {...callbacks} />
        <ReadOnlyBanner limit="linedPanels" {...callbacks} />
      </ScrollView>
    </Screen>
  ),
};

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg },
});
