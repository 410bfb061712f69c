import { AlertsTask } from '../../features/todos/components/AlertsTask';
import type { FeatureRoutes } from './featureRoutes';

export const todoRoutes: FeatureRoutes = { tasks: [AlertsTask] };
