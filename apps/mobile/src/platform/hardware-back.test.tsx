import { renderHook } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { useHardwareBack } from './hardware-back';

function pressBack(onBack, isInFront) {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockClear().mockImplementation();
  const navigation = { isFocused: () => isInFront };
  const wrapper = ({ children }) => (
    <NavigationContext value={navigation}>{children}</NavigationContext>
  );
  const { unmount } = renderHook(() => useHardwareBack(onBack), { wrapper });
  DeviceEventEmitter.emit('hardwareBackPress');
  unmount();
  return exit.mock.calls.length > 0 ? 'left to the system' : 'taken';
}

test('the screen in front takes Back', () => {
  const onBack = jest.fn();
  expect(pressBack(onBack, true)).toBe('taken');
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('a covered screen, or one with no handler, leaves Back alone', () => {
  const onBack = jest.fn();
  expect(pressBack(onBack, false)).toBe('left to the system');
  expect(pressBack(null, true)).toBe('left to the system');
  expect(onBack).not.toHaveBeenCalled();
});
