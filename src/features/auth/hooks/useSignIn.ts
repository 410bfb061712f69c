import { useMutation, useQueryClient } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useRef, useState } from 'react';
import { fetchAccount } from '../../../api/account';
import { requestSignInCode, verifySignInCode } from '../../../api/auth';
import { useDatabase } from '../../../database/DatabaseContext';
import { saveAccount } from '../../../database/repositories/users';
import { users } from '../../../database/schema/users';
import { refreshQueries } from '../../../hooks/queryClient';
import { useServices } from '../../../services/ServicesContext';
import { convertToSignInFailure, type SignInFailure } from '../utils/signInFailure';
import { CODE_LENGTH, getNextCode, RESEND_DELAY_MS } from '../utils/signInForm';

export interface SentCode {
  email: string;
  sentAt: number;
}

type SignInRequest =
  { type: 'sendCode'; email: string } | { type: 'verifyCode'; email: string; code: string };

export type SignInRequestType = SignInRequest['type'];

interface SignInFlow {
  /** Null at the email step. */
  sentCode: SentCode | null;
  /** The digits entered so far. */
  enteredCode: string;
  pendingRequestType: SignInRequestType | null;
  failure: SignInFailure | null;
  requestCode(email: string): void;
  /** Submits the code once it is complete. */
  changeCode(text: string): void;
  retryRequest(): void;
  editEmail(): void;
}

/** `onSignedIn` runs once the account is stored, unless the caller has unmounted. */
export function useSignIn(onSignedIn: () => void): SignInFlow {
  const { clock, crashReporter, credentialStore, httpClient } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const [lastSentCode, setLastSentCode] = useState<SentCode | null>(null);
  const [isEditingEmail, setIsEditingEmail] = useState(true);
  const [enteredCode, setEnteredCode] = useState('');
  // A code works only once, so a retry after its verification must reuse the token.
  const issuedToken = useRef<string | null>(null);

  async function sendCode(email: string): Promise<void> {
    const isLastCodeRecent =
      lastSentCode?.email === email && clock.getNow() < lastSentCode.sentAt + RESEND_DELAY_MS;
    if (!isLastCodeRecent) {
      await requestSignInCode(httpClient, email);
      issuedToken.current = null;
      setEnteredCode('');
      setLastSentCode({ email, sentAt: clock.getNow() });
    }
    setIsEditingEmail(false);
  }

  async function verifyCode(email: string, code: string): Promise<void> {
    const token = issuedToken.current ?? (await verifySignInCode(httpClient, email, code));
    issuedToken.current = token;
    const account = await fetchAccount(httpClient, token);
    await credentialStore.setToken(token);
    database.transaction(transaction => saveAccount(transaction, account));
    await refreshQueries(queryClient, [users]);
  }

  const mutation = useMutation({
    mutationFn: (request: SignInRequest) =>
      request.type === 'sendCode'
        ? sendCode(request.email)
        : verifyCode(request.email, request.code),
    onError(error) {
      if (!isAxiosError(error)) {
        crashReporter.reportError(error, 'signIn');
      }
    },
  });

  function sendRequest(request: SignInRequest): void {
    if (!mutation.isPending) {
      mutation.mutate(request, {
        onSuccess: request.type === 'verifyCode' ? onSignedIn : undefined,
      });
    }
  }

  function changeCode(text: string): void {
    const code = getNextCode(enteredCode, text);
    // Ignoring input keeps the keyboard open; making the field read-only would close it.
    if (mutation.isPending || code === enteredCode) {
      return;
    }
    setEnteredCode(code);
    if (lastSentCode && code.length === CODE_LENGTH) {
      sendRequest({ type: 'verifyCode', email: lastSentCode.email, code });
    } else {
      mutation.reset();
    }
  }

  return {
    sentCode: isEditingEmail ? null : lastSentCode,
    enteredCode,
    pendingRequestType: mutation.isPending ? mutation.variables.type : null,
    failure: mutation.isError ? convertToSignInFailure(mutation.error) : null,
    requestCode: email => sendRequest({ type: 'sendCode', email }),
    changeCode,
    retryRequest() {
      if (mutation.isError) {
        sendRequest(mutation.variables);
      }
    },
    editEmail() {
      if (mutation.isError) {
        mutation.reset();
      }
      setEnteredCode('');
      setIsEditingEmail(true);
    },
  };
}
