import { useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { TripTabProps } from '../../../navigation/types';
import type { Contact } from '../../../services/contacts';
import { useServices } from '../../../services/ServicesContext';
import { useTripHome } from '../../trips/hooks/useTripHome';
import { MessageTemplateSheet } from '../components/MessageTemplateSheet';
import { PhoneNumberSheet } from '../components/PhoneNumberSheet';
import { useAddressBook } from '../hooks/useAddressBook';
import {
  useAddMember,
  useGroupMembers,
  useRemoveMember,
  useRemoveMemberWithUndo,
} from '../hooks/useGroupMembers';
import { useOpenComposer } from '../hooks/useOpenComposer';
import { GroupScreenView } from './GroupScreen.view';

export function GroupScreen({ route }: TripTabProps<'Group'>): ReactNode {
  const { tripId } = route.params;
  const { links } = useServices();
  const { header, menu } = useTripHome(tripId);
  const members = useGroupMembers(tripId);
  const { addressBook, requestPermission, reloadContacts } = useAddressBook();
  const addMember = useAddMember();
  const removeMember = useRemoveMember();
  const removeMemberWithUndo = useRemoveMemberWithUndo();
  const openComposer = useOpenComposer(members);
  const [multiNumberContact, setMultiNumberContact] = useState<Contact | null>(null);
  const [isTemplateSheetOpen, setIsTemplateSheetOpen] = useState(false);

  function addContact({ id: contactId, name }: Contact, phoneNumber: string): void {
    addMember({ tripId, contactId, name, phoneNumber });
  }

  const selectContact = useLatestCallback((contact: Contact) => {
    const [firstNumber, secondNumber] = contact.phoneNumbers;
    if (secondNumber) {
      setMultiNumberContact(contact);
    } else if (firstNumber) {
      addContact(contact, firstNumber.number);
    }
  });

  function selectTemplate(body: string): void {
    setIsTemplateSheetOpen(false);
    openComposer(body);
  }

  return (
    <>
      <GroupScreenView
        header={header}
        members={members}
        addressBook={addressBook}
        onSelectContact={selectContact}
        onDeselectMember={removeMember}
        onRemoveMember={removeMemberWithUndo}
        onRequestPermission={requestPermission}
        onOpenSettings={() => links.openAppSettings()}
        onRetry={reloadContacts}
        onOpenMessages={() => openComposer('')}
        onOpenTemplates={() => setIsTemplateSheetOpen(true)}
      />
      {multiNumberContact && (
        <PhoneNumberSheet
          contact={multiNumberContact}
          onSelect={phoneNumber => addContact(multiNumberContact, phoneNumber)}
          onClose={() => setMultiNumberContact(null)}
        />
      )}
      {isTemplateSheetOpen && (
        <MessageTemplateSheet
          trip={header.trip}
          onSelect={selectTemplate}
          onClose={() => setIsTemplateSheetOpen(false)}
        />
      )}
      {menu}
    </>
  );
}
