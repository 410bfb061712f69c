import Scan from 'lucide-react-native/icons/scan';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../../theme/tokens';
import { CollapsibleButton } from './CollapsibleButton';

interface PinCardProps {
  tile: ReactNode;
  title: string;
  detail: string;
  mainButton: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  onSnapshot(): void;
  onClose(): void;
}

/** The head of the sheet while a place, a waypoint or a dropped pin is selected. */
export function PinCard({
  tile,
  title,
  detail,
  mainButton,
  onSnapshot,
  onClose,
}: PinCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        {tile}
        <View style={styles.text}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
          <Text
            variant="detail"
            color="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {detail}
          </Text>
        </View>
        <IconButton icon={X} label="Close card" color="label" onPress={onClose} />
      </View>
      <View style={styles.buttons}>
        <Button {...mainButton} size="small" style={styles.button} />
        <CollapsibleButton
          label="Snapshot region"
          icon={Scan}
          variant="secondary"
          onPress={onSnapshot}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  summary: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: 6 },
  text: { flex: 1, marginLeft: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  button: { flexGrow: 1, flexShrink: 1 },
}));
