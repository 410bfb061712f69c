import type { MessageDraft, Messaging } from '../../src/services/messaging';

export interface FakeMessaging extends Messaging {
  isAvailable: boolean;
  openedDrafts: MessageDraft[];
}

export function createFakeMessaging(onOpen?: (draft: MessageDraft) => void): FakeMessaging {
  const messaging: FakeMessaging = {
    isAvailable: true,
    openedDrafts: [],
    async openComposer(draft) {
      if (!messaging.isAvailable) {
        return 'unavailable';
      }
      messaging.openedDrafts.push(draft);
      onOpen?.(draft);
      return 'closed';
    },
  };
  return messaging;
}
