import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COVER_PHOTOS } from '../../../assets/coverPhotos';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { COVER_NAMES, type CoverName } from '../../../database/schema/trips';
import { createStyles } from '../../../theme/createStyles';
import { radii, spacing } from '../../../theme/tokens';
import { TripCover } from './TripCover';

interface CoverTileProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
}

function CoverTile({ label, isSelected, onPress, children }: CoverTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>{children}</View>
      {isSelected && (
        <View style={styles.check}>
          <Icon icon={Check} color="onPrimary" size={12} strokeWidth={3} />
        </View>
      )}
    </Touchable>
  );
}

interface CoverPickerProps {
  coverName: CoverName;
  onSelect(coverName: CoverName): void;
}

export function CoverPicker({ coverName, onSelect }: CoverPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Cover photo" style={styles.tiles}>
      {COVER_NAMES.map(name => (
        <CoverTile
          key={name}
          label={COVER_PHOTOS[name].label}
          isSelected={name === coverName}
          onPress={() => onSelect(name)}
        >
          <TripCover trip={{ coverName: name, coverPath: null }} style={styles.image} />
        </CoverTile>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, height: 52 },
  frame: { flex: 1, borderRadius: radii.field },
  selectedFrame: { padding: spacing.xxs, borderWidth: 2, borderColor: colors.primaryFill },
  image: { flex: 1, borderRadius: 10 },
  check: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.primaryFill,
  },
}));
