import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { opacities, radii, sizes } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxIndicatorProps {
  isChecked: boolean;
  isDisabled?: boolean;
}

/** The box alone, for a row that is itself the checkbox. */
export function CheckboxIndicator({ isChecked, isDisabled }: CheckboxIndicatorProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked, isDisabled && styles.disabled]}>
      {isChecked && <Icon icon={Check} color="onPrimary" size={14} strokeWidth={3} />}
    </View>
  );
}

interface CheckboxProps extends CheckboxIndicatorProps {
  /** Read by screen readers. */
  label: string;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, isDisabled, onChange }: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <CheckboxIndicator isChecked={isChecked} isDisabled={isDisabled} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.xs,
    borderWidth: 2,
    borderColor: colors.controlOutline,
  },
  checked: { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill },
  disabled: { opacity: opacities.disabled },
}));
