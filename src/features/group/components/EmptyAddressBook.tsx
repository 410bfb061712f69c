import BookUser from 'lucide-react-native/icons/book-user';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserLock from 'lucide-react-native/icons/user-lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconTile } from '../../../components/ui/IconTile';
import { useTheme } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';
import type { AddressBook } from '../utils/addressBook';

const SETTINGS_ACTION = { label: 'Open settings', callbackName: 'onOpenSettings' } as const;

const STATES = {
  undetermined: {
    tile: { icon: Users, tone: 'primary' },
    title: 'Who’s following along?',
    message: 'Pick the people to text from the trail. Your contacts stay on this phone.',
    action: { label: 'Choose contacts', callbackName: 'onRequestPermission' },
  },
  denied: {
    tile: { icon: UserLock, tone: 'warning' },
    title: 'Contacts are off',
    message: 'Allow Ridgenote to see your contacts in Settings, then pick your group.',
    action: SETTINGS_ACTION,
  },
  limited: {
    tile: { icon: ShieldCheck, tone: 'primary' },
    title: 'No contacts shared',
    message: 'Choose in Settings which contacts Ridgenote can see.',
    action: SETTINGS_ACTION,
  },
  granted: {
    tile: { icon: BookUser, tone: 'neutral' },
    title: 'No contacts yet',
    message: 'Add people in your phone’s Contacts app and they’ll appear here.',
    action: null,
  },
  failed: {
    tile: { icon: CircleAlert, tone: 'danger' },
    title: 'Couldn’t read contacts',
    message: 'Your saved group still works.',
    action: { label: 'Retry', callbackName: 'onRetry' },
  },
} as const;

export interface EmptyAddressBookProps {
  addressBook: AddressBook;
  onRequestPermission(): void;
  onOpenSettings(): void;
  onRetry(): void;
}

/** Says why there is no contact to list, and what to do next. */
export function EmptyAddressBook({
  addressBook: { status },
  ...callbacks
}: EmptyAddressBookProps): ReactNode {
  const { colors } = useTheme();
  if (status === 'loading') {
    return (
      <ActivityIndicator
        aria-label="Loading contacts"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }

  const { tile, title, message, action } = STATES[status];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState illustration={<IconTile {...tile} size={64} />} title={title} message={message}>
        {action && <Button label={action.label} onPress={callbacks[action.callbackName]} />}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
