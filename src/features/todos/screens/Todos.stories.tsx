import type { Meta, StoryObj } from '@storybook/react';
import { buildTodoItem, buildTrip, TODAY } from '../../../../dev/fixtures/records';
import {
  buildTripHeader,
  createCallbacks,
  withTabBar,
} from '../../../../dev/fixtures/storyHelpers';
import type { TodoWithWaypoint } from '../../../database/repositories/todoItems';
import type { TodoItem } from '../../../database/schema/todoItems';
import type { Trip } from '../../../database/schema/trips';
import type { AlertPermission } from '../../../services/alerts';
import type { TripHeaderProps } from '../../trips/components/TripHeader';
import { AlertPermissionBanner } from '../components/AlertPermissionBanner';
import { TodosScreenView } from './TodosScreen.view';

function buildTodo(
  time: string | null,
  title: string,
  waypointName: string | null,
  values: Partial<TodoItem> = {},
): TodoWithWaypoint {
  return { ...buildTodoItem({ time, title, ...values }), waypointName };
}

function buildHeader(trip: Partial<Trip>): TripHeaderProps {
  return buildTripHeader({ trip: { ...buildTrip(trip), coverPath: null } });
}

const todos = [
  buildTodo('06:30', 'Break camp', 'Golden Lakes', { status: 'done' }),
  buildTodo('07:15', 'Filter 2 L of water', 'Golden Lakes', { status: 'done' }),
  buildTodo('10:30', 'Snack before the climb', null, { alertEnabled: true }),
  buildTodo('15:00', 'Pick up food cache', 'Mowich Lake', { alertEnabled: true }),
  buildTodo('17:30', 'Swim, then sketch', 'Mowich Lake'),
  buildTodo('20:00', 'Hang the food bags', 'Mowich Lake', { alertEnabled: true }),
];
const days = [
  { date: TODAY, openCount: 4 },
  { date: '2027-08-12', openCount: 2 },
];

const meta = {
  title: 'Todos/Day',
  component: TodosScreenView,
  decorators: [withTabBar('Todos')],
  args: {
    header: buildTripHeader(),
    days,
    selectedDate: TODAY,
    todos,
    ...createCallbacks(
      'onSelectDate',
      'onAddTodo',
      'onOpenTodo',
      'onChangeTodo',
      'onReviewOverdue',
    ),
  },
} satisfies Meta<typeof TodosScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

function createPermissionStory(permission: AlertPermission): Story {
  const callbacks = createCallbacks(
    'onRequestPermission',
    'onOpenSettings',
    'onOpenExactTimingSettings',
  );
  return {
    args: { permissionBanner: <AlertPermissionBanner permission={permission} {...callbacks} /> },
  };
}

export const Populated: Story = {};

export const Empty: Story = { args: { days: [], todos: [] } };

export const EmptyDay: Story = { args: { selectedDate: '2027-08-13', todos: [] } };

export const AllDone: Story = {
  args: { selectedDate: '2027-08-10', todos: todos.map(todo => ({ ...todo, status: 'done' })) },
};

export const Overdue: Story = { args: { days: [{ date: '2027-08-10', openCount: 2 }, ...days] } };

export const BeforeTheTrip: Story = {
  args: {
    header: buildHeader({
      name: 'Hoh River Trail',
      coverName: 'forest-creek',
      startDate: '2027-09-04',
      endDate: '2027-09-06',
    }),
    todos: [
      buildTodo('12:00', 'Book the permit', null, { alertEnabled: true }),
      buildTodo(null, 'Seal the tent seams', null),
    ],
  },
};

export const ThruHikeWithLongText: Story = {
  args: {
    header: buildHeader({
      name: 'Pacific Crest Trail northbound, from Campo to Manning Park',
      startDate: '2027-04-01',
      endDate: '2027-09-27',
    }),
    days: [{ date: '2027-08-09', openCount: 1240 }, ...days],
    todos: [
      buildTodo(
        '10:30',
        'Collect the resupply box and the replacement shoes, then post the ice axe and the microspikes home before the counter closes',
        'Kennedy Meadows General Store and Campground',
        { alertEnabled: true },
      ),
      buildTodo(null, 'https://www.example.org/trail-conditions/closures/fires', null),
    ],
  },
};

export const PermissionNotAsked = createPermissionStory({
  status: 'undetermined',
  hasExactTiming: true,
});

export const PermissionDenied = createPermissionStory({ status: 'denied', hasExactTiming: true });

export const InexactAlerts = createPermissionStory({ status: 'granted', hasExactTiming: false });

export const ReadOnly: Story = { args: { header: buildTripHeader({ isReadOnly: true }) } };
