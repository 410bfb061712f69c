import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '../components/common/TabBar';
import { GearScreen } from '../features/gear/screens/GearScreen';
import { GroupScreen } from '../features/group/screens/GroupScreen';
import { JournalScreen } from '../features/journal/screens/JournalScreen';
import { MapScreen } from '../features/map/screens/MapScreen';
import { TodosScreen } from '../features/todos/screens/TodosScreen';
import { TRIP_TABS } from '../features/trips/utils/tripTabs';
import type { RootScreenProps, TripTabParamList } from './types';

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

export function TripTabs({ route }: RootScreenProps<'Trip'>): ReactNode {
  const params = { tripId: route.params.tripId };
  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Gear" component={GearScreen} initialParams={params} />
      <Tabs.Screen name="Todos" component={TodosScreen} initialParams={params} />
      <Tabs.Screen name="Map" component={MapScreen} initialParams={params} />
      <Tabs.Screen name="Journal" component={JournalScreen} initialParams={params} />
      <Tabs.Screen name="Group" component={GroupScreen} initialParams={params} />
    </Tabs.Navigator>
  );
}
