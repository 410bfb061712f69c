import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native view handles, which the bottom sheet warns about.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
// Query updates then arrive within the `act` that caused them.
notifyManager.setScheduler(queueMicrotask);
