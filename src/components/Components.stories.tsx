import type { Meta, StoryObj } from '@storybook/react';
import Bell from 'lucide-react-native/icons/bell';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { buildTrip, TODAY } from '../../dev/fixtures/records';
import { createCallbacks } from '../../dev/fixtures/storyHelpers';
import { spacing } from '../theme/tokens';
import { ErrorScreen } from './common/ErrorScreen';
import { Screen } from './common/Screen';
import { ToastCard } from './common/ToastHost';
import { ActionSheet } from './modals/ActionSheet';
import { Dialog } from './modals/Dialog';
import { Sheet } from './modals/Sheet';
import { Button } from './ui/Button';
import { DateField } from './ui/DateField';
import { StepperField } from './ui/StepperField';
import { SwitchRow } from './ui/SwitchRow';
import { TextField } from './ui/TextField';

export default { title: 'Components' } satisfies Meta;

const { onPress, onChange, onClose } = createCallbacks('onPress', 'onChange', 'onClose');

export const FormSheet: StoryObj = {
  render: () => (
    <Sheet title="Fields" onClose={onClose}>
      <TextField label="Name" placeholder="Rain jacket" error="Enter a name" />
      <StepperField label="Quantity" value="1" minimum={1} maximum={999} onChange={onChange} />
      <DateField label="Required date" value={TODAY} tripDates={buildTrip()} onChange={onChange} />
      <SwitchRow icon={Bell} label="Alert" description="At 08:00" isOn onChange={onChange} />
      <Button label="Save" onPress={onPress} />
    </Sheet>
  ),
};

export const Menu: StoryObj = {
  render: () => (
    <ActionSheet
      title="Wonderland Trail"
      actions={[
        { label: 'Edit trip', icon: Pencil, onPress },
        { label: 'Delete trip', icon: Trash, isDestructive: true, onPress },
      ]}
      onClose={onClose}
    />
  ),
};

export const Confirmation: StoryObj = {
  render: () => (
    <Dialog
      type="danger"
      title="Delete Wonderland Trail?"
      message="Its gear, to-dos, waypoints, photos and journal go with it."
      buttons={[
        { value: 'cancel', label: 'Cancel', variant: 'primary' },
        { value: 'confirm', label: 'Delete', variant: 'danger' },
      ]}
      onClose={onClose}
    />
  ),
};

export const Toasts: StoryObj = {
  render: () => (
    <Screen>
      <View style={styles.stack}>
        <ToastCard
          type="success"
          message="Rain jacket deleted"
          action={{ label: 'Undo', onPress }}
        />
        <ToastCard type="info" message="Coordinates copied" />
        <ToastCard type="warning" message="That time has passed, so there will be no alert." />
        <ToastCard
          type="error"
          message="Couldn’t save your change."
          action={{ label: 'Retry', onPress }}
        />
      </View>
    </Screen>
  ),
};

export const UnexpectedError: StoryObj = {
  render: () => <ErrorScreen cause="unexpected" onRetry={onPress} />,
};

export const UnreadableDatabase: StoryObj = {
  render: () => <ErrorScreen cause="unreadableDatabase" onRetry={onPress} />,
};

export const NewerDatabase: StoryObj = {
  render: () => <ErrorScreen cause="newerDatabase" onRetry={onPress} />,
};

const styles = StyleSheet.create({
  stack: { gap: spacing.lg, paddingTop: spacing.lg },
});
