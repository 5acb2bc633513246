import NetInfo from '@react-native-community/netinfo';
import { phone } from '../../test/phone';
import { watchNetwork } from './network';

test('an unknown state counts as a network, and no outside address is probed', () => {
  const reports = [];
  const stop = watchNetwork((hasNetwork) => reports.push(hasNetwork));
  for (const isConnected of [false, null]) {
    for (const listener of phone.networkListeners) listener({ isConnected });
  }
  stop();
  expect(reports).toEqual([true, false, true]);
  expect(phone.networkListeners.size).toBe(0);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
