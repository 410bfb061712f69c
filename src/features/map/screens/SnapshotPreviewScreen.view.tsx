import { zodResolver } from '@hookform/resolvers/zod';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import { TopBar } from '../../../components/common/TopBar';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { Text } from '../../../components/ui/Text';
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
      <ScrollView contentContainerStyle={styles.preview} style={styles.previewBackground}>
        <View style={styles.frame}>
          <Image
            accessible
            accessibilityLabel="Snapshot of the map"
            source={source}
            style={[styles.image, { aspectRatio }]}
          />
        </View>
        <Text variant="detail" color="muted" align="center">
          It’s saved with this trip’s photos, ready for a journal page.
        </Text>
      </ScrollView>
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
