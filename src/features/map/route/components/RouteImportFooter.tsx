import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ScreenFooter } from '../../../../components/common/ScreenFooter';
import { Banner } from '../../../../components/ui/Banner';
import { Button } from '../../../../components/ui/Button';
import { useFormatters } from '../../../../hooks/useFormatters';
import { LIMIT_DESCRIPTIONS } from '../../../subscription/utils/limits';
import type { RouteImport } from '../hooks/useImportRoute';

interface RouteImportFooterProps {
  routeImport: RouteImport;
  /** How many more waypoints the trip may hold. */
  allowedCount: number;
  isImporting: boolean;
  onTrimSelection(): void;
  onImport(routeImport: RouteImport): void;
}

export function RouteImportFooter({
  routeImport,
  allowedCount,
  isImporting,
  onTrimSelection,
  onImport,
}: RouteImportFooterProps): ReactNode {
  const { formatCount } = useFormatters();
  const { newWaypoints, newTrack, orderingTrail } = routeImport;
  const hasRemainingQuota = allowedCount > 0;

  function getActionLabel(): string | null {
    if (isImporting) {
      return 'Importing';
    }
    if (newWaypoints.length > 0) {
      return `Import ${formatCount(newWaypoints.length, 'waypoint')}${newTrack ? ' and track' : ''}`;
    }
    if (newTrack) {
      return 'Import track';
    }
    return orderingTrail ? 'Reorder waypoints' : null;
  }

  const actionLabel = getActionLabel();
  return (
    <ScreenFooter>
      {newWaypoints.length > allowedCount && (
        <Banner
          tone="primary"
          icon={Lock}
          title={
            hasRemainingQuota ? `Choose up to ${allowedCount}, or upgrade` : 'Upgrade to add more'
          }
          message={LIMIT_DESCRIPTIONS.waypoints}
          action={
            hasRemainingQuota
              ? { label: `Keep ${allowedCount}`, onPress: onTrimSelection }
              : undefined
          }
        />
      )}
      <Button
        label={actionLabel ?? 'Nothing to import'}
        isDisabled={actionLabel === null}
        isLoading={isImporting}
        onPress={() => onImport(routeImport)}
      />
    </ScreenFooter>
  );
}
