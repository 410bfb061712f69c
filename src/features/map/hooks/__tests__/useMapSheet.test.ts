import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SNAP_INDEX, useMapSheet } from '../useMapSheet';

function renderSheet(isSearching: boolean) {
  const { result } = renderHook(() => useMapSheet({ topInset: 100, contentKey: '', isSearching }));
  act(() => result.current.onContainerLayout({ nativeEvent: { layout: { height: 760 } } }));
  return result;
}

function showKeyboard(screenY: number) {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY } }));
}

test('rises to full height when the keyboard opens during a search', () => {
  const sheet = renderSheet(true);

  showKeyboard(500);

  expect(sheet.current.snapIndex).toBe(SNAP_INDEX.full);
});

test('stays at half height when a form above it opens the keyboard', () => {
  const sheet = renderSheet(false);

  showKeyboard(500);

  expect(sheet.current.snapIndex).toBe(SNAP_INDEX.half);
});

test('counts the part behind the keyboard as hidden', () => {
  const sheet = renderSheet(true);

  showKeyboard(500);

  expect(sheet.current.hiddenHeight).toBe(260);
});

test('returns to half height when the keyboard closes', () => {
  const sheet = renderSheet(true);
  showKeyboard(500);

  act(() => DeviceEventEmitter.emit('keyboardDidHide'));

  expect(sheet.current.snapIndex).toBe(SNAP_INDEX.half);
});
