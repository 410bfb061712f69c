import { zodResolver } from '@hookform/resolvers/zod';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import { TopBar } from '../../../components/common/TopBar';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { Text } from '../../../components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/tokens';
import { captionFormSchema } from '../../media/utils/captionForm';
import { useStyles } from './SnapshotPreviewScreen.styles';

interface SnapshotPreviewScreenViewProps {
  source: ImageProps['source'];
  aspectRatio: number;
  isSaving: boolean;
  onDirtyChange(isDirty: boolean): void;
  onSave(caption: string): void;
  onClose(): void;
}

export function SnapshotPreviewScreenView({
  source,
  aspectRatio,
  isSaving,
  onDirtyChange,
  onSave,
  onClose,
}: SnapshotPreviewScreenViewProps): ReactNode {
  const styles = useStyles();
  const [imageArea, setImageArea] = useState({ width: 0, height: 0 });
  const imageWidth = Math.min(imageArea.width, imageArea.height * aspectRatio);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ defaultValues: { caption: '' }, resolver: zodResolver(captionFormSchema) });

  useEffect(() => {
    onDirtyChange(isDirty);
  }, [isDirty, onDirtyChange]);

  return (
    <Screen background="card" avoidsKeyboard>
      <TopBar title="Map snapshot" leading="close" onBack={onClose} />
      <View style={styles.preview}>
        <View onLayout={event => setImageArea(event.nativeEvent.layout)} style={styles.imageArea}>
          <Image
            accessible
            accessibilityLabel="Snapshot of the map"
            source={source}
            style={[styles.image, { width: imageWidth, aspectRatio }]}
          />
        </View>
        <Text
          variant="detail"
          color="muted"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          Save it to use it on a journal page.
        </Text>
      </View>
      <View style={styles.form}>
        <FormTextField control={control} name="caption" label="Caption" placeholder="Optional" />
        <Button
          label="Save to trip"
          isLoading={isSaving}
          onPress={handleSubmit(({ caption }) => onSave(caption))}
        />
      </View>
    </Screen>
  );
}
