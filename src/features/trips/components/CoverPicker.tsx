import Check from 'lucide-react-native/icons/check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ActivityIndicator, View } from 'react-native';
import { COVER_PHOTOS } from '../../../assets/coverPhotos';
import { StoredImage } from '../../../components/common/StoredImage';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { COVER_NAMES, type CoverName } from '../../../database/schema/trips';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';
import type { TripFormValues } from '../utils/tripForm';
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

export interface CoverPickerProps {
  control: Control<TripFormValues>;
  isPickingPhoto: boolean;
  onPickPhoto(): Promise<TripFormValues['coverPhoto']>;
}

/** The built-in covers, then a tile that picks the hiker's own photo. */
export function CoverPicker({ control, isPickingPhoto, onPickPhoto }: CoverPickerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { field: coverName } = useController({ control, name: 'coverName' });
  const { field: coverPhoto } = useController({ control, name: 'coverPhoto' });

  function selectBuiltInCover(name: CoverName): void {
    coverName.onChange(name);
    coverPhoto.onChange(null);
  }

  async function pickOwnPhoto(): Promise<void> {
    const photo = isPickingPhoto ? null : await onPickPhoto();
    if (photo) {
      coverPhoto.onChange(photo);
    }
  }

  return (
    <View role="radiogroup" aria-label="Cover photo" style={styles.tiles}>
      {COVER_NAMES.map(name => (
        <CoverTile
          key={name}
          label={COVER_PHOTOS[name].label}
          isSelected={coverPhoto.value === null && name === coverName.value}
          onPress={() => selectBuiltInCover(name)}
        >
          <TripCover trip={{ coverName: name, coverPath: null }} style={styles.image} />
        </CoverTile>
      ))}
      <CoverTile
        label="Your own photo"
        isSelected={coverPhoto.value !== null}
        onPress={pickOwnPhoto}
      >
        {coverPhoto.value && !isPickingPhoto ? (
          <StoredImage path={coverPhoto.value.localPath} style={styles.image} />
        ) : (
          <View style={[styles.image, styles.placeholder]}>
            {isPickingPhoto ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Icon icon={ImagePlus} color="primary" />
            )}
          </View>
        )}
      </CoverTile>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, height: 52 },
  frame: { flex: 1, borderRadius: radii.field },
  selectedFrame: { padding: spacing.xxs, borderWidth: 2, borderColor: colors.primaryFill },
  image: { flex: 1, borderRadius: 10 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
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
