import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PhotoScrim } from '../../../components/common/PhotoScrim';
import { Screen } from '../../../components/common/Screen';
import { TopBar } from '../../../components/common/TopBar';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { ReadOnlyBanner } from '../../subscription/components/ReadOnlyBanner';
import { CoverPicker, type CoverPickerProps } from '../components/CoverPicker';
import { TripCover } from '../components/TripCover';
import { TripFormFields } from '../components/TripFormFields';
import { tripFormSchema, type TripFormValues } from '../utils/tripForm';
import { formatTripLength } from '../utils/tripSchedule';
import { styles } from './TripEditorScreen.styles';

interface TripEditorScreenViewProps extends Omit<CoverPickerProps, 'control'> {
  title: string;
  initialValues: TripFormValues;
  isReadOnly: boolean;
  onDirtyChange(isDirty: boolean): void;
  onSave(values: TripFormValues): void;
  onUpgrade(): void;
  onClose(): void;
}

export function TripEditorScreenView({
  title,
  initialValues,
  isReadOnly,
  isPickingPhoto,
  onPickPhoto,
  onDirtyChange,
  onSave,
  onUpgrade,
  onClose,
}: TripEditorScreenViewProps): ReactNode {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(tripFormSchema),
    mode: 'onChange',
  });
  const [name, startDate, endDate, coverName, coverPhoto] = useWatch({
    control,
    name: ['name', 'startDate', 'endDate', 'coverName', 'coverPhoto'],
  });

  useEffect(() => {
    onDirtyChange(isDirty);
  }, [isDirty, onDirtyChange]);

  return (
    <Screen background="page" avoidsKeyboard>
      <TopBar title={title} leading="close" onBack={onClose} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {isReadOnly && <ReadOnlyBanner limit="activeTrips" onUpgrade={onUpgrade} />}
        <View style={styles.hero}>
          <TripCover
            trip={{ coverName, coverPath: coverPhoto?.localPath ?? null }}
            style={StyleSheet.absoluteFill}
          />
          <PhotoScrim />
          <Text variant="title" color="onPrimary" numberOfLines={2}>
            {name.trim() || 'Your next trail'}
          </Text>
          {startDate <= endDate && (
            <Text variant="detail" color="onPrimary">
              {formatTripLength({ startDate, endDate })}
            </Text>
          )}
        </View>
        {!isReadOnly && (
          <CoverPicker
            control={control}
            isPickingPhoto={isPickingPhoto}
            onPickPhoto={onPickPhoto}
          />
        )}
        <TripFormFields control={control} isReadOnly={isReadOnly} />
      </ScrollView>
      {!isReadOnly && (
        <Button
          label="Save trip"
          isDisabled={isPickingPhoto}
          onPress={handleSubmit(values => onSave(values))}
          style={styles.saveButton}
        />
      )}
    </Screen>
  );
}
