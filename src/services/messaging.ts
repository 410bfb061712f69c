export interface MessageDraft {
  phoneNumbers: string[];
  body: string;
}

export interface Messaging {
  /** Opens the phone's composer and resolves when it closes. Whether it sent is not known. */
  openComposer(draft: MessageDraft): Promise<'closed' | 'unavailable'>;
}
