import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactNode } from 'react';
import { OverlayHost } from '../components/modals/Overlay';
import { IntroScreen } from '../features/auth/screens/IntroScreen';
import { BackupBanner } from '../features/backup/components/BackupBanner';
import { ShiftPlanScreen } from '../features/trips/screens/ShiftPlanScreen';
import { TripEditorScreen } from '../features/trips/screens/TripEditorScreen';
import { TripsScreen } from '../features/trips/screens/TripsScreen';
import { usePreferences } from '../hooks/usePreferences';
import { useTheme } from '../theme/ThemeContext';
import { durationsMs, themes, type ColorScheme } from '../theme/tokens';
import { allRoutes } from './routes/allRoutes';
import { TripTabs } from './TripTabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEMES: Record<ColorScheme, NavigationTheme> = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: themes.light.colors.background },
  },
  dark: {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: themes.dark.colors.background },
  },
};

export function RootNavigator(): ReactNode {
  const { colorScheme } = useTheme();
  const { hasCompletedOnboarding } = usePreferences();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[colorScheme]}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      {isReady &&
        allRoutes.flatMap(routes => routes.tasks ?? []).map((Task, index) => <Task key={index} />)}
      <Stack.Navigator
        screenOptions={{ headerShown: false, animationDuration: durationsMs.normal }}
        screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
      >
        {hasCompletedOnboarding ? (
          <Stack.Screen name="Trips">
            {props => <TripsScreen {...props} backupBanner={<BackupBanner />} />}
          </Stack.Screen>
        ) : (
          <Stack.Screen name="Intro" component={IntroScreen} />
        )}
        <Stack.Screen name="TripEditor" component={TripEditorScreen} />
        <Stack.Screen name="ShiftPlan" component={ShiftPlanScreen} />
        <Stack.Screen name="Trip" component={TripTabs} getId={({ params }) => params.tripId} />
        {allRoutes
          .flatMap(routes => Object.entries(routes.screens ?? {}))
          .map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name as keyof RootStackParamList}
              component={component as ComponentType}
            />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
