import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fonts } from '../../theme/tokens';
import { clamp } from '../../utils/clamp';
import type { FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface StepperFieldProps extends FieldProps {
  /** The text as typed, which the form validates. */
  value: string;
  minimum: number;
  maximum: number;
  onChange(value: string): void;
}

/** A whole number that can be typed or stepped. */
export function StepperField({
  value,
  minimum,
  maximum,
  onChange,
  ...fieldProps
}: StepperFieldProps): ReactNode {
  const amount = Number.parseInt(value, 10) || 0;
  const noun = fieldProps.label.toLowerCase();

  function addStep(step: number): void {
    onChange(String(clamp(amount + step, minimum, maximum)));
  }

  return (
    <TextField
      {...fieldProps}
      value={value}
      onChangeText={onChange}
      inputMode="numeric"
      selectTextOnFocus
      inputStyle={styles.input}
      leading={
        <IconButton
          icon={Minus}
          label={`Decrease ${noun}`}
          color="primary"
          iconSize={18}
          isDisabled={amount <= minimum}
          onPress={() => addStep(-1)}
        />
      }
      trailing={
        <IconButton
          icon={Plus}
          label={`Increase ${noun}`}
          color="primary"
          iconSize={18}
          isDisabled={amount >= maximum}
          onPress={() => addStep(1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, fontFamily: fonts.bold, textAlign: 'center' },
});
