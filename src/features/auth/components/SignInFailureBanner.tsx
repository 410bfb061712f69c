import { secondsInMinute } from 'date-fns/constants';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/ui/Banner';
import { useFormatters } from '../../../hooks/useFormatters';
import type { SignInFailure, SignInFailureReason } from '../utils/signInFailure';

const RETRYABLE_FAILURES: Partial<Record<SignInFailureReason, { title: string; message: string }>> =
  {
    mailUnavailable: {
      title: 'We couldn’t send the email',
      message: 'The problem is on our side.',
    },
    timeout: {
      title: 'This is taking too long',
      message: 'Your signal may be weak.',
    },
    unreachable: {
      title: 'Couldn’t reach Ridgenote',
      message: 'Signing in needs internet.',
    },
    unexpected: {
      title: 'Couldn’t sign you in',
      message: 'Try again in a moment.',
    },
  };

interface SignInFailureBannerProps {
  failure: SignInFailure;
  onRetry(): void;
}

/** Shows a failed request. A wrong or expired code is shown at its field instead. */
export function SignInFailureBanner({ failure, onRetry }: SignInFailureBannerProps): ReactNode {
  const { formatCount } = useFormatters();
  const { reason, retryAfterSeconds = secondsInMinute } = failure;

  if (reason === 'rateLimited') {
    const minuteCount = Math.ceil(retryAfterSeconds / secondsInMinute);
    return (
      <Banner
        tone="warning"
        icon={Hourglass}
        title="Too many tries"
        message={`Try again in ${formatCount(minuteCount, 'minute')}.`}
      />
    );
  }
  const texts = RETRYABLE_FAILURES[reason];
  return texts ? (
    <Banner
      tone="danger"
      icon={CircleAlert}
      {...texts}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  ) : null;
}
