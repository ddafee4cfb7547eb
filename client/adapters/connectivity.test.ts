import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
const library = jest.mocked(NetInfo);

test('our health route decides, also on Android', async () => {
  createConnectivity('https://aprumo.example');
  const [settings] = library.configure.mock.lastCall;
  expect(settings).toMatchObject({
    reachabilityUrl: 'https://aprumo.example/health',
    useNativeReachability: false,
  });
  expect(await settings.reachabilityTest({ status: 200 })).toBe(true);
  expect(await settings.reachabilityTest({ status: 503 })).toBe(false);
});

test('not knowing yet is not reported as offline', () => {
  const listener = jest.fn();
  createConnectivity('https://aprumo.example').subscribe(listener);
  const [report] = library.addEventListener.mock.lastCall;
  for (const isInternetReachable of [null, true, false, null, true]) {
    report({ isConnected: true, isInternetReachable });
  }
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});
