import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { MediaAsset } from '../../../database/schema/mediaAssets';
import type { Tone } from '../../../theme/tokens';

/** `phoneOnly` is an image that is not uploaded and, without cloud backup, will not be. */
export type UploadStatus = MediaAsset['uploadState'] | 'phoneOnly';

export const UPLOAD_STATUSES: Record<
  UploadStatus,
  { label: string; icon: LucideIcon; tone: Tone }
> = {
  phoneOnly: { label: 'On this phone only', icon: Smartphone, tone: 'neutral' },
  local: { label: 'Waiting to back up', icon: Clock, tone: 'neutral' },
  uploading: { label: 'Backing up', icon: CloudUpload, tone: 'primary' },
  uploaded: { label: 'Backed up', icon: CloudCheck, tone: 'success' },
  failed: { label: 'Backup failed', icon: CloudAlert, tone: 'danger' },
};

export function getUploadStatus(
  { uploadState }: MediaAsset,
  hasCloudBackup: boolean,
): UploadStatus {
  return hasCloudBackup || uploadState === 'uploaded' ? uploadState : 'phoneOnly';
}
