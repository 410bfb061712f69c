import type { FeatureRoutes } from './featureRoutes';

export const journalRoutes: FeatureRoutes = {};
