import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { SearchField } from '../../../components/ui/SearchField';
import { Text } from '../../../components/ui/Text';
import type { GroupMember } from '../../../database/schema/groupMembers';
import type { Contact } from '../../../services/contacts';
import { spacing } from '../../../theme/tokens';
import { searchContacts, type AddressBook, type IndexedContact } from '../utils/addressBook';
import { matchMembers } from '../utils/groupMembers';
import { ContactRow } from './ContactRow';

export interface ContactListProps {
  addressBook: AddressBook;
  members: readonly GroupMember[];
  onSelectContact(contact: Contact): void;
  onDeselectMember(member: GroupMember): void;
  onRemoveMember(member: GroupMember): void;
  onOpenSettings(): void;
}

export function ContactList({
  addressBook: { status, contacts },
  members,
  onSelectContact,
  onDeselectMember,
  onRemoveMember,
  onOpenSettings,
}: ContactListProps): ReactNode {
  const listRef = useRef<FlashListRef<IndexedContact>>(null);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchContacts(contacts, query), [contacts, query]);
  const { membersByContactId, unmatchedMembers } = useMemo(
    () => matchMembers(members, contacts),
    [members, contacts],
  );

  function handleQueryChange(text: string): void {
    setQuery(text);
    listRef.current?.scrollToTop({ animated: false });
  }

  // With limited access, a member who is not listed may still be among the phone's contacts.
  const banners =
    status === 'limited' ? (
      <Banner
        tone="neutral"
        icon={ShieldCheck}
        message="Only the contacts you’ve shared with Ridgenote are listed."
        action={{ label: 'Settings', onPress: onOpenSettings }}
        style={styles.banner}
      />
    ) : (
      query === '' &&
      unmatchedMembers.map(member => (
        <Banner
          key={member.phoneNumber}
          tone="warning"
          icon={UserX}
          title={`${member.name}, ${member.phoneNumber}`}
          message="Still in the group, but this number is no longer in your contacts."
          action={{ label: 'Remove', onPress: () => onRemoveMember(member) }}
          style={styles.banner}
        />
      ))
    );

  return (
    <>
      <SearchField
        label="Search contacts"
        value={query}
        onChangeText={handleQueryChange}
        style={styles.search}
      />
      <FlashList
        ref={listRef}
        data={matches}
        keyExtractor={contact => contact.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<>{banners}</>}
        ListEmptyComponent={
          <Text color="muted" align="center" style={styles.noMatches}>
            No contact matches “{query.trim()}”. Try another name or a number.
          </Text>
        }
        renderItem={({ item }) => (
          <ContactRow
            contact={item}
            member={membersByContactId.get(item.id)}
            onSelect={onSelectContact}
            onDeselect={onDeselectMember}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  noMatches: { padding: spacing.xxl },
});
