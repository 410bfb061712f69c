import { useDialogs } from '../../../components/modals/dialogs';
import type { GroupMember } from '../../../database/schema/groupMembers';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useServices } from '../../../services/ServicesContext';

export const MESSAGING_UNAVAILABLE_NOTICE = {
  type: 'warning',
  title: 'Messaging not available',
  message: 'This device can’t send text messages right now. Your group stays saved.',
} as const;

/** Returns a function that opens the phone's composer with `members` and a body filled in. */
export function useOpenComposer(members: readonly GroupMember[]): (body: string) => Promise<void> {
  const { messaging } = useServices();
  const { showNotice } = useDialogs();
  const showErrorToast = useErrorToast();

  return async function openComposer(body) {
    const phoneNumbers = members.map(member => member.phoneNumber);
    try {
      if ((await messaging.openComposer({ phoneNumbers, body })) === 'unavailable') {
        await showNotice(MESSAGING_UNAVAILABLE_NOTICE);
      }
    } catch (error) {
      showErrorToast(error, {
        operation: 'openComposer',
        message: 'Couldn’t open messages.',
        retry: () => openComposer(body),
      });
    }
  };
}
