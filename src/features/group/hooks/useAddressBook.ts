import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useErrorToast } from '../../../hooks/useErrorToast';
import type { Services } from '../../../services/services';
import { useServices } from '../../../services/ServicesContext';
import { indexContacts, type AddressBook } from '../utils/addressBook';

const LOADING_ADDRESS_BOOK: AddressBook = { status: 'loading', contacts: [] };

interface AddressBookControls {
  addressBook: AddressBook;
  requestPermission(): Promise<void>;
  reloadContacts(): void;
}

async function readAddressBook({ contacts, crashReporter }: Services): Promise<AddressBook> {
  try {
    const status = await contacts.getPermission();
    const isReadable = status === 'granted' || status === 'limited';
    return { status, contacts: isReadable ? indexContacts(await contacts.listContacts()) : [] };
  } catch (error) {
    crashReporter.reportError(error, 'readContacts');
    return { status: 'failed', contacts: [] };
  }
}

/** Reads the phone's contacts without prompting, and again on each return to the foreground. */
export function useAddressBook(): AddressBookControls {
  const services = useServices();
  const { contacts, lifecycle } = services;
  const showErrorToast = useErrorToast();
  const { data: addressBook = LOADING_ADDRESS_BOOK, refetch } = useQuery({
    queryKey: ['addressBook'],
    queryFn: () => readAddressBook(services),
    // Comparing thousands of contacts costs more than rendering the visible rows again.
    structuralSharing: false,
  });

  useEffect(() => lifecycle.addForegroundListener(() => refetch()), [lifecycle, refetch]);

  async function requestPermission(): Promise<void> {
    try {
      await contacts.requestPermission();
      await refetch();
    } catch (error) {
      showErrorToast(error, {
        operation: 'requestContactsPermission',
        message: 'Couldn’t ask for your contacts.',
        retry: requestPermission,
      });
    }
  }

  return { addressBook, requestPermission, reloadContacts: () => refetch() };
}
