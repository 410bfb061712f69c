import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TopBar } from '../../../components/common/TopBar';
import { Button } from '../../../components/ui/Button';
import { IconTile } from '../../../components/ui/IconTile';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { PhotoSource } from '../../../services/camera';
import { photoColors } from '../../../theme/tokens';
import { CenteredEmptyState } from '../components/CenteredEmptyState';
import { DarkScreen } from '../components/DarkScreen';
import { FilterStrip } from '../components/FilterStrip';
import { findPreviewUri, type FilterPreview } from '../utils/filterPreviews';
import type { PhotoFilter } from '../utils/photoFilters';
import { styles } from './PhotoFilterScreen.styles';

const RETAKE_LABELS: Record<PhotoSource, string> = { camera: 'Retake', library: 'Change' };

interface PhotoFilterScreenViewProps {
  source: PhotoSource;
  previews: readonly FilterPreview[];
  selectedFilter: PhotoFilter;
  isLoaded: boolean;
  isUnreadable: boolean;
  /** From 0 to 1 while saving, otherwise null. */
  saveFraction: number | null;
  onSelectFilter(filter: PhotoFilter): void;
  onSave(): void;
  onRetake(): void;
  onClose(): void;
}

function FilterChooser(props: PhotoFilterScreenViewProps): ReactNode {
  const { previews, selectedFilter, saveFraction } = props;
  const hasButtonRow = !useHasLargeText();
  const isSaving = saveFraction !== null;
  const previewUri =
    findPreviewUri(previews, selectedFilter, 'screen') ??
    findPreviewUri(previews, selectedFilter, 'thumbnail');

  return (
    <>
      <View style={styles.preview}>
        {previewUri === undefined ? (
          <ActivityIndicator color={photoColors.foreground} aria-label="Preparing the photo" />
        ) : (
          <Image
            source={{ uri: previewUri }}
            contentFit="contain"
            cachePolicy="memory"
            accessible
            accessibilityLabel={`Preview, filter ${selectedFilter.label}`}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isSaving && (
          <View style={styles.progress}>
            <ProgressBar label="Saving the photo" fraction={saveFraction} />
          </View>
        )}
      </View>
      <FilterStrip
        previews={previews}
        selectedFilter={selectedFilter}
        isDisabled={isSaving}
        onSelect={props.onSelectFilter}
      />
      <View style={[styles.buttons, hasButtonRow && styles.buttonRow]}>
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={RETAKE_LABELS[props.source]}
          isDisabled={isSaving}
          onPress={props.onRetake}
          style={styles.retakeButton}
        />
        <Button
          label={isSaving ? 'Saving…' : 'Save to trip'}
          isLoading={isSaving}
          isDisabled={!props.isLoaded}
          onPress={props.onSave}
          style={hasButtonRow && styles.saveButton}
        />
      </View>
    </>
  );
}

export function PhotoFilterScreenView(props: PhotoFilterScreenViewProps): ReactNode {
  return (
    <DarkScreen>
      <TopBar title="Choose a filter" leading="close" onBack={props.onClose} />
      {props.isUnreadable ? (
        <CenteredEmptyState
          illustration={<IconTile icon={ImageOff} tone="warning" size={64} />}
          title="Couldn’t open this photo"
          message="The file may be damaged, or in a format that this phone can’t read."
        >
          <Button label="Try another" onPress={props.onRetake} />
        </CenteredEmptyState>
      ) : (
        <FilterChooser {...props} />
      )}
    </DarkScreen>
  );
}
