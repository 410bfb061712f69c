import { memo, type ReactNode } from 'react';
import { CheckboxIndicator } from '../../../components/ui/Checkbox';
import { Touchable } from '../../../components/ui/Touchable';
import type { GroupMember } from '../../../database/schema/groupMembers';
import type { Contact } from '../../../services/contacts';
import { PersonSummary } from './PersonSummary';

interface ContactRowProps {
  contact: Contact;
  /** Undefined unless the contact is in the group. */
  member: GroupMember | undefined;
  onSelect(contact: Contact): void;
  onDeselect(member: GroupMember): void;
}

function formatNumbers({ phoneNumbers }: Contact): string {
  return phoneNumbers.length > 1
    ? `${phoneNumbers.length} numbers`
    : (phoneNumbers[0]?.number ?? 'No phone number');
}

export const ContactRow = memo(function ContactRow({
  contact,
  member,
  onSelect,
  onDeselect,
}: ContactRowProps): ReactNode {
  const isDisabled = contact.phoneNumbers.length === 0;
  const isChecked = member !== undefined;
  const detail = member?.phoneNumber ?? formatNumbers(contact);

  return (
    <Touchable
      role="checkbox"
      aria-label={`${contact.name}, ${detail}`}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => (member ? onDeselect(member) : onSelect(contact))}
    >
      <PersonSummary
        name={contact.name}
        detail={detail}
        isMuted={isDisabled}
        trailing={<CheckboxIndicator isChecked={isChecked} isDisabled={isDisabled} />}
      />
    </Touchable>
  );
});
