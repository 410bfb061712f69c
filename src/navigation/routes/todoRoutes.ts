import { GroupScreen } from '../../features/group/screens/GroupScreen';
import { AlertsTask } from '../../features/todos/components/AlertsTask';
import { TodosScreen } from '../../features/todos/screens/TodosScreen';
import type { FeatureRoutes } from './featureRoutes';

export const todoRoutes: FeatureRoutes = {
  tabs: { Todos: TodosScreen, Group: GroupScreen },
  tasks: [AlertsTask],
};
