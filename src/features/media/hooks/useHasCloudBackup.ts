import { useEntitlement } from '../../subscription/hooks/useEntitlement';
import { isLimitLifted } from '../../subscription/utils/limits';

export function useHasCloudBackup(): boolean {
  return isLimitLifted(useEntitlement(), 'cloudBackup');
}
