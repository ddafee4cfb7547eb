import { App } from '@aprumo/client/app/app';
import { useSession } from '@aprumo/client/services/session';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { phoneDevServices } from '../../dev/app/stand-ins/phone-dev-services';
import { recordings } from '../../dev/app/stand-ins/recordings';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

export const ORIGIN = 'https://aprumo.test';

configure({ asyncUtilTimeout: 10_000 });

afterEach(() => expect(recordings.crashes.splice(0)).toEqual([]));

/** Starts the whole app as a phone would, from a link or from its icon. */
export async function mountApp(
  transport,
  {
    path = '',
    token = null,
    portal = null,
    services: serviceOverrides = {},
  } = {},
) {
  await AsyncStorage.clear();
  useSession.setState({ ...useSession.getInitialState(), token, portal });
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue(path ? ORIGIN + path : null);
  const services = {
    ...phoneDevServices(ORIGIN),
    location: {
      isAllowed: async () => false,
      locate: async () => ({ failure: 'denied' }),
    },
    ...serviceOverrides,
    connectivity: { subscribe: () => () => undefined },
  };
  await renderAsync(
    <App apiUrl={ORIGIN} services={services} transport={transport} />,
  );
}

/** Opens a link while the app is running. */
export async function openLink(path) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({ url: ORIGIN + path }));
}
