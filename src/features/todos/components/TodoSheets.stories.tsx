import type { Meta, StoryObj } from '@storybook/react';
import { buildTodoItem, buildTrip, TODAY } from '../../../../dev/fixtures/records';
import { createCallbacks, withPreparation } from '../../../../dev/fixtures/storyHelpers';
import { withSampleWaypoints } from '../../../../dev/fixtures/withSampleWaypoints';
import { insertTodos } from '../../../database/repositories/todoItems';
import { insertTrip } from '../../../database/repositories/trips';
import { createFormValues, convertToTodoFormValues } from '../utils/todoForm';
import { OverdueTodosSheet } from './OverdueTodosSheet';
import { TodoDetailsSheet } from './TodoDetailsSheet';
import { TodoFormSheet } from './TodoFormSheet';
import { WaypointPickerSheet } from './WaypointPickerSheet';

const trip = buildTrip();
const todo = {
  ...buildTodoItem({ time: '15:00', waypointId: 'mowich-lake', alertEnabled: true }),
  waypointName: 'Mowich Lake',
};

const withOverdueTodos = withPreparation(async services => {
  const database = services.openDatabase();
  insertTrip(database, trip);
  insertTodos(database, [
    buildTodoItem({ title: 'Seal the tent seams', dayDate: '2027-08-06' }),
    buildTodoItem({ title: 'Text the plan to the group', dayDate: '2027-08-09' }),
    buildTodoItem({ title: 'Patch the sleeping pad', dayDate: '2027-08-10' }),
  ]);
});

const meta = {
  title: 'Todos/Sheets',
  component: TodoFormSheet,
  args: { trip, initialValues: createFormValues(TODAY), ...createCallbacks('onSave', 'onClose') },
} satisfies Meta<typeof TodoFormSheet>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Add: Story = {};

export const Repeat: Story = {
  args: {
    initialValues: {
      ...createFormValues(TODAY),
      title: 'Hang the food bags',
      time: '20:00',
      alertEnabled: true,
      repeatEndDate: trip.endDate,
    },
  },
};

export const Edit: Story = {
  args: { initialValues: convertToTodoFormValues(todo), ...createCallbacks('onDelete') },
};

export const PastAlert: Story = {
  args: { initialValues: convertToTodoFormValues({ ...todo, time: '07:00' }) },
};

export const OpenedFromAlert: Story = { args: { ...Edit.args, ...PastAlert.args } };

export const ReadOnly: Story = {
  render: () => (
    <TodoDetailsSheet trip={trip} todo={todo} {...createCallbacks('onDelete', 'onClose')} />
  ),
};

export const NoWaypoints: Story = {
  render: () => (
    <WaypointPickerSheet
      tripId={trip.id}
      selectedId={null}
      {...createCallbacks('onSelect', 'onClose')}
    />
  ),
};

export const Waypoints: Story = { ...NoWaypoints, decorators: [withSampleWaypoints] };

export const NothingOverdue: Story = {
  render: () => (
    <OverdueTodosSheet
      trip={trip}
      isReadOnly={false}
      {...createCallbacks('onComplete', 'onOpen', 'onClose')}
    />
  ),
};

export const Overdue: Story = { ...NothingOverdue, decorators: [withOverdueTodos] };
