import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconTile } from '../../../components/ui/IconTile';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useKeyboardTop } from '../../../hooks/useKeyboardTop';
import { TripHeader, type TripHeaderProps } from '../../trips/components/TripHeader';
import { ContactList, type ContactListProps } from '../components/ContactList';
import { EmptyAddressBook, type EmptyAddressBookProps } from '../components/EmptyAddressBook';
import { GroupCard } from '../components/GroupCard';
import { SavedMemberRow } from '../components/SavedMemberRow';
import { styles } from './GroupScreen.styles';

interface GroupScreenViewProps extends ContactListProps, EmptyAddressBookProps {
  header: TripHeaderProps;
  onOpenMessages(): void;
  onOpenTemplates(): void;
}

function GroupContent(props: GroupScreenViewProps): ReactNode {
  const { header, members, addressBook, onRemoveMember } = props;
  if (!header.isReadOnly) {
    return addressBook.contacts.length > 0 ? (
      <ContactList {...props} />
    ) : (
      <EmptyAddressBook {...props} />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.savedMembers}>
      {members.map(member => (
        <SavedMemberRow key={member.phoneNumber} member={member} onRemove={onRemoveMember} />
      ))}
      {members.length === 0 && (
        <EmptyState
          illustration={<IconTile icon={Users} tone="neutral" size={64} />}
          title="No one in this group"
          message="People can be added once the trip is editable again."
          style={styles.empty}
        />
      )}
    </ScrollView>
  );
}

export function GroupScreenView(props: GroupScreenViewProps): ReactNode {
  const { header, members, addressBook, onRemoveMember, onOpenMessages, onOpenTemplates } = props;
  // The keyboard leaves room for search results only when the card and the buttons give way.
  const isKeyboardVisible = useKeyboardTop() !== null;
  const hasLargeText = useHasLargeText();
  const hasMembers = members.length > 0;
  const hasContactList = !header.isReadOnly && addressBook.contacts.length > 0;
  const isEmpty = !hasMembers && !hasContactList;
  const isHeightLimited = isKeyboardVisible || (hasLargeText && hasContactList);

  return (
    <Screen edges={['top']} avoidsKeyboard>
      <TripHeader {...header} />
      <GroupCard
        members={members}
        isCollapsed={isEmpty || isHeightLimited || header.isReadOnly}
        onRemoveMember={onRemoveMember}
      />
      <GroupContent {...props} />
      {!isEmpty && !isKeyboardVisible && (
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label="Send update"
            isDisabled={!hasMembers}
            onPress={onOpenTemplates}
            style={styles.templatesButton}
          />
          <Button
            icon={MessageCircle}
            label="Open messages"
            isDisabled={!hasMembers}
            onPress={onOpenMessages}
            style={styles.messagesButton}
          />
        </View>
      )}
    </Screen>
  );
}
