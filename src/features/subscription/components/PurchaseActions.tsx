import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import type { Entitlement } from '../../../database/schema/users';
import type { LevelOffer, PaidLevel } from '../../../services/billing';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../../theme/tokens';
import type { BillingAction } from '../hooks/useBillingAction';
import { getPaidOption, TRIAL_OPTION } from '../utils/purchaseOptions';

interface PurchaseActionsProps {
  levels: readonly LevelOffer[];
  selectedLevel: PaidLevel;
  entitlement: Entitlement;
  isTrialEligible: boolean;
  runningAction: BillingAction | null;
  onRunAction(action: BillingAction): void;
}

export function PurchaseActions({
  levels,
  selectedLevel,
  entitlement,
  isTrialEligible,
  runningAction,
  onRunAction,
}: PurchaseActionsProps): ReactNode {
  const paidOption = getPaidOption(selectedLevel, levels, entitlement);
  // The trial has Basic's features, so offering it under Plus would promise backup.
  const isTrialOffered = isTrialEligible && entitlement === 'free' && selectedLevel === 'basic';
  const primaryOption = isTrialOffered ? TRIAL_OPTION : paidOption;

  function getButtonProps(action: BillingAction, isAvailable = true): Omit<ButtonProps, 'label'> {
    return {
      isLoading: runningAction === action,
      isDisabled: !isAvailable || (runningAction !== null && runningAction !== action),
      onPress: () => onRunAction(action),
    };
  }

  return (
    <View>
      <Button
        label={primaryOption.label}
        {...getButtonProps(primaryOption.level, primaryOption.isAvailable)}
      />
      <Text
        variant="caption"
        color="muted"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.terms}
      >
        {primaryOption.terms}
      </Text>
      <View style={styles.links}>
        {isTrialOffered && paidOption.isAvailable && (
          <Button
            variant="link"
            size="small"
            label={paidOption.label}
            style={styles.link}
            {...getButtonProps(paidOption.level)}
          />
        )}
        <Button
          variant="link"
          size="small"
          label="Restore purchases"
          style={styles.link}
          {...getButtonProps('restore')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { marginTop: spacing.sm },
  links: { flexDirection: 'row', justifyContent: 'center' },
  link: { flexShrink: 1 },
});
