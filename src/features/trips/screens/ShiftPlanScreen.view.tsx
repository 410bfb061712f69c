import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import { TopBar } from '../../../components/common/TopBar';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { DateField } from '../../../components/ui/DateField';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { StepperField } from '../../../components/ui/StepperField';
import { Text } from '../../../components/ui/Text';
import type { PlanEntry } from '../../../database/repositories/planDates';
import type { DateRange } from '../../../utils/dates';
import { ShiftPreview } from '../components/ShiftPreview';
import {
  buildPlanShift,
  formatShift,
  MAX_SHIFT_DAY_COUNT,
  type PlanShift,
  type ShiftRequest,
} from '../utils/planShift';
import { styles } from './ShiftPlanScreen.styles';

const DIRECTIONS = [
  { value: 'later', label: 'Later' },
  { value: 'earlier', label: 'Earlier' },
] as const;

interface ShiftPlanScreenViewProps {
  trip: DateRange;
  pendingEntries: readonly PlanEntry[];
  request: ShiftRequest;
  onChange(request: ShiftRequest): void;
  onConfirm(shift: PlanShift): void;
  onClose(): void;
}

export function ShiftPlanScreenView({
  trip,
  pendingEntries,
  request,
  onChange,
  onConfirm,
  onClose,
}: ShiftPlanScreenViewProps): ReactNode {
  const { shift, error } = buildPlanShift(trip, pendingEntries, request);
  const hasChanges = shift && (shift.entries.length > 0 || shift.endDate !== trip.endDate);

  return (
    <Screen background="page" avoidsKeyboard>
      <TopBar title="Shift plan" leading="close" onBack={onClose} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Card style={styles.form}>
          <Text variant="detail" color="label">
            Took a rest day, or ahead of schedule? Move what’s left in one go. Alerts follow their
            to-dos.
          </Text>
          <DateField
            label="From"
            value={request.fromDate}
            tripDates={trip}
            onChange={fromDate => onChange({ ...request, fromDate })}
          />
          <StepperField
            label="Days"
            value={request.dayCountText}
            minimum={1}
            maximum={MAX_SHIFT_DAY_COUNT}
            error={error}
            onChange={dayCountText => onChange({ ...request, dayCountText })}
          />
          <SegmentedControl
            label="Direction"
            options={DIRECTIONS}
            selectedValue={request.direction}
            onSelect={direction => onChange({ ...request, direction })}
          />
        </Card>
        {shift && <ShiftPreview shift={shift} currentEndDate={trip.endDate} />}
      </ScrollView>
      <Button
        label={hasChanges ? `Move ${formatShift(shift)}` : 'Nothing to move'}
        isDisabled={!hasChanges}
        onPress={() => shift && onConfirm(shift)}
        style={styles.confirmButton}
      />
    </Screen>
  );
}
