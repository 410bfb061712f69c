import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { setFontScale } from './setFontScale';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native view handles, which the bottom sheet warns about.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// The preset's font scale is 2, which would select the layouts for large text.
beforeEach(() => setFontScale(1));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
// Query updates then arrive within the `act` that caused them.
notifyManager.setScheduler(queueMicrotask);

// React's development build captures a stack and reads the time for every element. Jest's deep
// stacks and the preset's recording mock of `performance.now` would dominate the test time.
Error.stackTraceLimit = 10;
performance.now = () => Date.now();

// Recorded calls of the preset's mocks retain every tree that a test has rendered.
afterEach(() => jest.clearAllMocks());
