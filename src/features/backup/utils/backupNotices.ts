import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import Wifi from 'lucide-react-native/icons/wifi';
import type { Tone } from '../../../theme/tokens';
import type { BackupStatus } from './backupStatus';

interface BackupNotice {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

export const BACKUP_NOTICES: Record<BackupStatus, BackupNotice> = {
  plusRequired: {
    icon: CloudUpload,
    tone: 'primary',
    title: 'Cloud backup needs Plus',
    message: 'Keep your journal and photos, even if this phone ends up in a river.',
  },
  signedOut: {
    icon: LogIn,
    tone: 'primary',
    title: 'Sign in to back up',
    message: 'Your backup is kept in your account, so a new phone can find it.',
  },
  sessionExpired: {
    icon: LogIn,
    tone: 'warning',
    title: 'Backup is paused',
    message: 'Sign in again to continue. Your trips are still on this phone.',
  },
  running: {
    icon: CloudUpload,
    tone: 'primary',
    title: 'Backing up',
    message: 'Keep Ridgenote open. You can carry on using it.',
  },
  offline: {
    icon: CloudOff,
    tone: 'neutral',
    title: 'Waiting for a connection',
    message: 'Your changes are saved on this phone and go up when you’re back online.',
  },
  wifiRequired: {
    icon: Wifi,
    tone: 'neutral',
    title: 'Waiting for Wi-Fi',
    message: 'Turn off Wi-Fi only to back up over mobile data.',
  },
  network: {
    icon: CloudAlert,
    tone: 'danger',
    title: 'Couldn’t reach your backup',
    message: 'Nothing on this phone was lost. Ridgenote will keep trying.',
  },
  quotaExceeded: {
    icon: CloudAlert,
    tone: 'danger',
    title: 'Your backup is full',
    message: 'Export an old trip and delete it, or delete some photos.',
  },
  unexpected: {
    icon: CloudAlert,
    tone: 'danger',
    title: 'Backup didn’t finish',
    message: 'Nothing on this phone was lost. Check that it has free space.',
  },
  failed: {
    icon: CloudAlert,
    tone: 'danger',
    title: 'Some items didn’t upload',
    message: 'They’re still on this phone. Everything else is backed up.',
  },
  conflict: {
    icon: Smartphone,
    tone: 'warning',
    title: 'Another phone changed a trip',
    message: 'Its backup is paused until you choose which copy to keep.',
  },
  otherAccount: {
    icon: UserRound,
    tone: 'primary',
    title: 'Trips from another account',
    message: 'They aren’t backed up to this account unless you say so.',
  },
  pending: {
    icon: CloudUpload,
    tone: 'primary',
    title: 'Changes to back up',
    message: 'They go up by themselves in a minute or so.',
  },
  uploaded: {
    icon: CloudCheck,
    tone: 'success',
    title: 'Everything is backed up',
    message: 'Sign in on a new phone to get it all back.',
  },
};
