import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { useFormatters } from '../../hooks/useFormatters';
import type { DateRange, IsoDate } from '../../utils/dates';
import { formatTripDay } from '../../utils/formatTripDay';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps {
  value: IsoDate;
  /** The field shows where `value` falls in this trip, such as "Day 6". */
  tripDates: DateRange;
  minimumDate?: IsoDate;
  onChange(value: IsoDate): void;
}

export function DateField({
  value,
  tripDates,
  minimumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { formatDate } = useFormatters();
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    title: fieldProps.label,
    value,
    minimumDate,
    onConfirm: onChange,
  });

  return (
    <>
      <SelectField
        {...fieldProps}
        value={formatDate(value, 'medium')}
        detail={formatTripDay(tripDates, value)}
        icon={Calendar}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
