import type { Page } from '@playwright/test';
import type { TestBackend } from '../../dev/backend/testBackend';
import type { PreviewDriver } from '../../dev/tooling/previewDriver';

/** Completes the open sign-in screen with the code that the server mails to `email`. */
export async function signIn(app: PreviewDriver, page: Page, backend: TestBackend, email: string) {
  const codeField = page.getByRole('textbox', { name: 'Code', exact: true });
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await app.tapButton('Send code');
  await codeField.fill(await backend.readSignInCode(email));
  await codeField.waitFor({ state: 'detached' });
}
