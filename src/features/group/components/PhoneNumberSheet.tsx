import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import type { Contact } from '../../../services/contacts';

interface PhoneNumberSheetProps {
  contact: Contact;
  onSelect(phoneNumber: string): void;
  onClose(): void;
}

export function PhoneNumberSheet({ contact, onSelect, onClose }: PhoneNumberSheetProps): ReactNode {
  return (
    <ActionSheet
      title={`Which number for ${contact.name}?`}
      actions={contact.phoneNumbers.map(({ label, number }) => ({
        label: number,
        description: label,
        icon: Phone,
        onPress: () => onSelect(number),
      }))}
      onClose={onClose}
    />
  );
}
