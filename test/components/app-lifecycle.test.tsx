import { navigationRef } from '@aprumo/client/app/navigation/nav';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { recordingPush } from '../../dev/app/stand-ins/push';
import { MemoryServer } from '../memory-server/memory-server';
import { newUser } from '../memory-server/records';
import { mountApp, openLink } from './mount-app';
import { pressSystemBack } from './system-back';

let server;
let user;
beforeEach(() => {
  jest.useFakeTimers();
  server = new MemoryServer();
  user = newUser('ana@example.com', 'Ana Lima');
});

const waitForRoute = (expectedRoute) =>
  waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute),
  );

async function setAppState(state) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(state)));
}

describe.each([
  ['/convite/ABCD2345', { name: 'Invite', params: { code: 'ABCD2345' } }],
  [
    '/b/navalha/?utm_source=ig&fbclid=a%2Fb',
    { name: 'BookingLink', params: { slug: 'navalha' } },
  ],
  ['/b/navalha#horarios', { name: 'BookingLink', params: { slug: 'navalha' } }],
])('the link %s', (path, expectedRoute) => {
  test('opens its screen on a cold start', async () => {
    await mountApp(server.transport, { path });
    await waitForRoute(expectedRoute);
  });

  test('opens its screen while the app is running', async () => {
    await mountApp(server.transport);
    await waitForRoute({ name: 'Welcome' });
    await openLink(path);
    await waitForRoute(expectedRoute);
  });
});

test.each(['/b/navalha/extra', '/b/navalha%E0%A4%A'])(
  'the invalid link %s starts the app at Welcome',
  async (path) => {
    await mountApp(server.transport, { path });
    await waitForRoute({ name: 'Welcome' });
  },
);

test('back from a linked screen goes to its portal', async () => {
  await mountApp(server.transport, { path: '/b/navalha' });
  await waitForRoute({ name: 'BookingLink' });
  await pressSystemBack();
  await waitForRoute({ name: 'Discover' });
});

test('back from Booking asks before discarding a typed note', async () => {
  const { id, services } = server.shop;
  await mountApp(server.transport, {
    path: `/agendar/${id}?serviceIds=${services[0].id}`,
  });
  fireEvent.changeText(await screen.findByLabelText('Observação'), 'Máquina 2');
  await pressSystemBack();
  expect(screen.getByText('Descartar alterações?')).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute().name).toBe('Booking');
});

test('the reminder that launched the app opens its appointment', async () => {
  const params = { appointmentId: 'visit' };
  function onOpen(listener) {
    listener(params);
    return jest.fn();
  }
  await mountApp(server.transport, {
    token: server.signIn(user),
    portal: 'customer',
    services: { push: { ...recordingPush, onOpen } },
  });
  await waitForRoute({ name: 'Appointment', params });
});

test('returning to the foreground refetches the visible data', async () => {
  await mountApp(server.transport, {
    path: '/conta',
    token: server.signIn(user),
  });
  await screen.findByText('Ana Lima');
  await setAppState('background');
  user.name = 'Ana Souza';
  await act(() => jest.advanceTimersByTimeAsync(125_000));
  expect(screen.getByText('Ana Lima')).toBeOnTheScreen();

  await setAppState('active');
  expect(await screen.findByText('Ana Souza')).toBeOnTheScreen();
});
