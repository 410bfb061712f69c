import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { Screen } from '../components/common/Screen';
import { TabBar } from '../components/common/TabBar';
import { TripHeader } from '../features/trips/components/TripHeader';
import { useTripHome } from '../features/trips/hooks/useTripHome';
import { TRIP_TABS } from '../features/trips/utils/tripTabs';
import { allRoutes } from './routes/allRoutes';
import type { RootScreenProps, TripTabParamList, TripTabProps } from './types';

const Tabs = createBottomTabNavigator<TripTabParamList>();

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  return (
    <TabBar
      tabs={TRIP_TABS}
      selectedName={state.routeNames[state.index]}
      onSelect={name => navigation.navigate(name)}
    />
  );
}

function HeaderOnlyTab({ route }: TripTabProps<'Gear'>): ReactNode {
  const { header, menu } = useTripHome(route.params.tripId);
  return (
    <Screen edges={['top']}>
      <TripHeader {...header} />
      {menu}
    </Screen>
  );
}

export function TripTabs({ route }: RootScreenProps<'Trip'>): ReactNode {
  const params = { tripId: route.params.tripId };
  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {TRIP_TABS.map(({ name }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={
            (allRoutes.find(routes => routes.tabs?.[name])?.tabs?.[name] ??
              HeaderOnlyTab) as ComponentType
          }
          initialParams={params}
        />
      ))}
    </Tabs.Navigator>
  );
}
