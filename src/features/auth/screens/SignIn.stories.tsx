import type { Meta, StoryObj } from '@storybook/react';
import { NOW } from '../../../../dev/fixtures/records';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { CODE_LIFETIME_MS, RESEND_DELAY_MS } from '../utils/signInForm';
import { SignInScreenView } from './SignInScreen.view';

const email = 'maya@example.com';
const sentCode = { email, sentAt: NOW - RESEND_DELAY_MS };

const meta = {
  title: 'Sign in',
  component: SignInScreenView,
  args: {
    initialEmail: email,
    sentCode: null,
    code: '482913',
    pendingRequestType: null,
    failure: null,
    ...createCallbacks('onSendCode', 'onRetry', 'onChangeCode', 'onEditEmail', 'onClose'),
  },
} satisfies Meta<typeof SignInScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = { args: { initialEmail: '' } };

export const Sending: Story = { args: { pendingRequestType: 'sendCode' } };

export const MailUnavailable: Story = { args: { failure: { reason: 'mailUnavailable' } } };

export const Offline: Story = { args: { failure: { reason: 'unreachable' } } };

export const RateLimited: Story = {
  args: { failure: { reason: 'rateLimited', retryAfterSeconds: 840 } },
};

export const CodeSent: Story = { args: { sentCode: { email, sentAt: NOW }, code: '482' } };

export const Verifying: Story = { args: { sentCode, pendingRequestType: 'verifyCode' } };

export const WrongCode: Story = { args: { sentCode, failure: { reason: 'wrongCode' } } };

export const ExpiredCode: Story = { args: { sentCode: { email, sentAt: NOW - CODE_LIFETIME_MS } } };

export const Timeout: Story = { args: { sentCode, failure: { reason: 'timeout' } } };

export const LongText: Story = {
  args: {
    code: '',
    sentCode: {
      ...sentCode,
      email: 'maximiliane.featherstonehaugh@alumni.mountain-university.example.org',
    },
  },
};
