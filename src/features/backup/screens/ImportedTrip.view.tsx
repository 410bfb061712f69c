import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/RowGroup';
import { ReadOnlyBanner } from '../../subscription/components/ReadOnlyBanner';
import type { CountedLimit } from '../../subscription/utils/limits';
import { CardScreen } from '../components/CardScreen';
import { FactRow } from '../components/FactRow';
import { TripContentsCard, type TripContents } from '../components/TripContentsCard';

interface ImportedTripViewProps extends TripContents {
  /** The free limit that makes the trip, or part of it, read-only. */
  exceededLimit: CountedLimit | null;
  onClose(): void;
  onOpenTrip(): void;
  onUpgrade(limit: CountedLimit): void;
}

export function ImportedTripView(props: ImportedTripViewProps): ReactNode {
  const { trip, counts, exceededLimit, onClose, onOpenTrip, onUpgrade } = props;
  return (
    <CardScreen
      title="Import trip"
      leading="close"
      onBack={onClose}
      footer={
        <>
          {exceededLimit && (
            <ReadOnlyBanner limit={exceededLimit} onUpgrade={() => onUpgrade(exceededLimit)} />
          )}
          <Button label="Open trip" onPress={onOpenTrip} />
        </>
      }
    >
      <RowGroup>
        <FactRow
          icon={CircleCheck}
          tone="success"
          title="Trip imported"
          message="Everything in the file is on this phone."
        />
      </RowGroup>
      <TripContentsCard trip={trip} counts={counts} />
    </CardScreen>
  );
}
