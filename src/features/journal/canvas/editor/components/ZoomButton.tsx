import Minimize from 'lucide-react-native/icons/minimize';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../../components/ui/Button';
import { radii, spacing } from '../../../../../theme/tokens';

interface ZoomButtonProps {
  zoom: number;
  onPress(): void;
}

/** Shows the zoom while the page is magnified, and returns to the whole page. */
export function ZoomButton({ zoom, onPress }: ZoomButtonProps): ReactNode {
  const percentage = Math.round(zoom * 100);
  return (
    percentage > 100 && (
      <Button
        variant="secondary"
        size="small"
        icon={Minimize}
        label={`${percentage}%`}
        accessibilityLabel={`Zoom ${percentage}%, show the whole page`}
        onPress={onPress}
        style={styles.button}
      />
    )
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: spacing.sm, right: spacing.sm, borderRadius: radii.pill },
});
