import { useSession } from '@aprumo/client/services/session';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { recordings } from '../../dev/app/stand-ins/recordings';
import { MemoryServer } from '../memory-server/memory-server';
import { newUser } from '../memory-server/records';
import { mountApp } from './mount-app';

const PHONE = '+5592991002030';

let server;
beforeEach(() => {
  jest.useFakeTimers();
  server = new MemoryServer();
});

const pressText = async (text) =>
  fireEvent.press(await screen.findByText(text));
const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const advanceTimers = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const mountAppAs = (user, path) =>
  mountApp(server.transport, { path, token: user && server.signIn(user) });

async function confirmTenOClockSlot(user) {
  const { id, services } = server.shop;
  await mountAppAs(user, `/agendar/${id}?serviceIds=${services[0].id}`);
  await pressText('10:00');
  await pressText('Confirmar');
}

async function signIn() {
  await typeText('Celular ou e-mail', '(92) 99100-2030');
  await pressText('Enviar código');
  await screen.findByLabelText('Código');
  await typeText('Código', server.codes.get(PHONE));
}

test('a guest finds a shop, signs in at Confirm, cancels and leaves', async () => {
  await mountAppAs(null, '/descobrir');
  fireEvent.changeText(await screen.findByLabelText(/Buscar/), 'sao jorge');
  await pressText('Navalha São Jorge');
  await pressText('Corte');
  await pressText('10:00');
  await pressText('Confirmar');
  await signIn();
  await typeText('Seu nome', 'Ana Lima');
  await pressText('Continuar');
  await pressText('Adicionar às minhas visitas');
  expect(server.visits).toMatchObject([
    { customerName: 'Ana Lima', time: '10:00' },
  ]);

  await pressText('Cancelar');
  await pressText('Cancelar agendamento');
  await screen.findByText('Nenhum agendamento ainda');

  await pressText('Conta');
  await pressText('Excluir meus dados');
  await typeText('Digite EXCLUIR para confirmar', 'EXCLUIR');
  fireEvent.press(screen.getByRole('button', { name: 'Excluir meus dados' }));
  await screen.findByText('Sou cliente');
  expect(server.visits).toMatchObject([
    { customerName: 'Cliente excluído', cancelledBy: 'customer' },
  ]);
});

test('409: the time was just taken, and the times shown are fresh', async () => {
  server.failNext('POST /appointments', 409);
  await confirmTenOClockSlot(newUser(PHONE, 'Ana Lima'));
  await screen.findByText(/Este horário acabou de ser reservado/);
  await waitFor(() => expect(screen.queryByText('10:15')).toBeNull());

  await pressText('10:30');
  await pressText('Confirmar');
  await screen.findByText('Adicionar às minhas visitas');
  expect(server.visits.map(({ time }) => time)).toEqual(['10:00', '10:30']);
});

test('401: the token, the cached data and the reminders are cleared', async () => {
  server.failNext('POST /appointments', 401);
  recordings.pushCalls.length = 0;
  await confirmTenOClockSlot(newUser(PHONE, 'Ana Lima'));
  await screen.findByText(/Sua sessão terminou/);
  await advanceTimers(0);
  expect(useSession.getState().token).toBeNull();
  expect((await AsyncStorage.getAllKeys()).join()).not.toMatch(/saved|inbox/);
  expect(recordings.pushCalls).toContainEqual({ call: 'clear' });
});

test('401: signing in again completes the booking', async () => {
  server.failNext('POST /appointments', 401);
  await confirmTenOClockSlot(newUser(PHONE, 'Ana Lima'));
  await signIn();
  await screen.findByText('Adicionar às minhas visitas');
  expect(server.visits).toMatchObject([{ time: '10:00' }]);
});

test('403: the lock shows, and the other screens learn of the plan', async () => {
  server.failNext('GET /shops/:shopId/link', 403);
  await mountAppAs(newUser(PHONE, 'Otávio', server.shop), '/loja/mais');
  await screen.findByText('Premium');
  await pressText('Link de agendamento');
  await screen.findByText('Recurso Premium');
  expect(screen.getByText('Assinar Premium')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Voltar'));
  await screen.findByText('Grátis');
});

test('timeout: what was read before stays, under a banner with its age', async () => {
  await mountAppAs(newUser(PHONE, 'Ana Lima'), '/conta');
  await screen.findByText('Ana Lima');
  server.failNext('GET /me', 'timeout');
  await advanceTimers(76_000);
  expect(screen.getByText(/Sem resposta. Dados salvos/)).toBeOnTheScreen();
  expect(screen.getByText('Ana Lima')).toBeOnTheScreen();
  await advanceTimers(61_000);
  expect(screen.queryByText(/Dados salvos/)).toBeNull();
});

test('timeout: a spinner for 15 seconds, and then a retry', async () => {
  server.failNext('GET /shops/:shopId', 'timeout');
  await mountAppAs(null, `/barbearias/${server.shop.id}`);
  await advanceTimers(14_900);
  expect(screen.getByLabelText('Carregando')).toBeOnTheScreen();
  await advanceTimers(200);
  expect(screen.getByText(/O servidor demorou/)).toBeOnTheScreen();

  await pressText('Tentar novamente');
  await screen.findByText('Corte');
});
