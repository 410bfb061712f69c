import type { ComponentType } from 'react';
import type { RootScreenProps, RootStackParamList, TripTabParamList, TripTabProps } from '../types';

export interface FeatureRoutes {
  screens?: { [Name in keyof RootStackParamList]?: ComponentType<RootScreenProps<Name>> };
  tabs?: { [Name in keyof TripTabParamList]?: ComponentType<TripTabProps<Name>> };
  /** Components that stay mounted beside the navigator and run background work. */
  tasks?: ComponentType[];
}
