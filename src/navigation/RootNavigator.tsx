import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OverlayHost } from '../components/modals/Overlay';
import { IntroScreen } from '../features/auth/screens/IntroScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { BackupBanner } from '../features/backup/components/BackupBanner';
import { BackupScreen } from '../features/backup/screens/BackupScreen';
import { RestoreScreen } from '../features/backup/screens/RestoreScreen';
import { TripExportScreen } from '../features/backup/screens/TripExportScreen';
import { TripImportScreen } from '../features/backup/screens/TripImportScreen';
import { GearImportScreen } from '../features/gear/screens/GearImportScreen';
import { CanvasEditorScreen } from '../features/journal/canvas/editor/CanvasEditorScreen';
import { CanvasExportScreen } from '../features/journal/screens/CanvasExportScreen';
import { LinedStationeryScreen } from '../features/journal/screens/LinedStationeryScreen';
import { RouteImportScreen } from '../features/map/route/screens/RouteImportScreen';
import { SnapshotPreviewScreen } from '../features/map/screens/SnapshotPreviewScreen';
import { CameraScreen } from '../features/media/screens/CameraScreen';
import { MediaViewerScreen } from '../features/media/screens/MediaViewerScreen';
import { PhotoFilterScreen } from '../features/media/screens/PhotoFilterScreen';
import { AboutScreen } from '../features/settings/screens/AboutScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { SubscriptionScreen } from '../features/subscription/screens/SubscriptionScreen';
import { ShiftPlanScreen } from '../features/trips/screens/ShiftPlanScreen';
import { TripEditorScreen } from '../features/trips/screens/TripEditorScreen';
import { TripsScreen } from '../features/trips/screens/TripsScreen';
import { usePreferences } from '../hooks/usePreferences';
import { useTheme } from '../theme/ThemeContext';
import { durationsMs, themes, type ColorScheme } from '../theme/tokens';
import { BackgroundTasks } from './BackgroundTasks';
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
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[colorScheme]}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      {isReady && <BackgroundTasks />}
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          animationDuration: durationsMs.normal,
        }}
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
        <Stack.Screen name="Trip" component={TripTabs} getId={({ params }) => params.tripId} />
        <Stack.Screen name="ShiftPlan" component={ShiftPlanScreen} />
        <Stack.Screen name="GearImport" component={GearImportScreen} />
        <Stack.Screen name="RouteImport" component={RouteImportScreen} />
        <Stack.Screen name="SnapshotPreview" component={SnapshotPreviewScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="PhotoFilter" component={PhotoFilterScreen} />
        <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
        <Stack.Screen name="CanvasEditor" component={CanvasEditorScreen} />
        <Stack.Screen name="CanvasExport" component={CanvasExportScreen} />
        <Stack.Screen name="LinedStationery" component={LinedStationeryScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="TripExport" component={TripExportScreen} />
        <Stack.Screen name="TripImport" component={TripImportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
