import { act, fireEvent, screen } from '@testing-library/react-native';
import { recordings } from '../../dev/app/stand-ins/recordings';
import { MemoryServer } from '../memory-server/memory-server';
import { newUser } from '../memory-server/records';
import { mountApp, openLink } from './mount-app';

test('a screen that throws is reported with the user id, and can be tried again', async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockReturnValue();
  jest.spyOn(console, 'warn').mockReturnValue();
  const MapView = jest.fn(() => {
    throw new Error('No map');
  });
  const server = new MemoryServer();
  const user = newUser('ana@example.com', 'Ana Lima');
  await mountApp(server.transport, {
    path: '/conta',
    token: server.signIn(user),
    services: { MapView },
  });
  await screen.findByText('Ana Lima');
  await act(() => jest.advanceTimersByTimeAsync(0));

  await openLink(`/barbearias/${server.shop.id}`);
  await screen.findByText('Algo deu errado');
  expect(recordings.crashes.splice(0)).toEqual([
    { userId: user.id, message: 'Error: No map' },
  ]);

  MapView.mockImplementation(() => null);
  fireEvent.press(screen.getByText('Tentar novamente'));
  await screen.findByText('Corte');
});
