import { emailFormSchema, formatCountdown, getNextCode } from '../signInForm';

test('trims and lowercases the email address', () => {
  expect(emailFormSchema.parse({ email: ' Maya+PCT@Example.com ' })).toEqual({
    email: 'maya+pct@example.com',
  });
});

test.each([
  ['an empty address', ' ', 'Enter your email address'],
  ['an address without a domain', 'maya@', 'Enter an address like name@example.com'],
  ['an overlong address', `${'m'.repeat(250)}@example.com`, 'Use at most 254 characters'],
])('rejects %s', (_description, email, expectedMessage) => {
  expect(emailFormSchema.safeParse({ email }).error?.issues[0].message).toBe(expectedMessage);
});

test.each([
  ['appends a typed digit', '48', '482', '482'],
  ['keeps leading zeros', '', '004213', '004213'],
  ['drops the separators of a pasted code', '', ' 482 913\n', '482913'],
  ['takes the code from a pasted sentence', '', 'Code 482913, valid for 10 minutes', '482913'],
  ['erases the last digit of a complete code', '482913', '48291', '48291'],
  ['restarts when a digit follows a complete code', '482913', '4829137', '7'],
  ['replaces a complete code with a pasted one', '111111', '111111482913', '482913'],
])('getNextCode %s', (_description, currentCode, text, expectedCode) => {
  expect(getNextCode(currentCode, text)).toBe(expectedCode);
});

test.each([
  [600, '10:00'],
  [65, '1:05'],
  [0, '0:00'],
])('formats %i seconds as %s', (totalSeconds, expectedText) => {
  expect(formatCountdown(totalSeconds)).toBe(expectedText);
});
