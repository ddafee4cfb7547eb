import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MemoryServer } from '../memory-server/memory-server';
import { mountApp } from './mount-app';
import { pressSystemBack } from './system-back';

const IDENTIFIER_LABEL = 'Celular ou e-mail';
const TYPED_PHONE = '(92) 99100-2030';

let server;
beforeEach(() => {
  jest.useFakeTimers();
  server = new MemoryServer();
});

async function requestCode() {
  fireEvent.changeText(
    await screen.findByLabelText(IDENTIFIER_LABEL),
    TYPED_PHONE,
  );
  fireEvent.press(screen.getByText('Enviar código'));
  await screen.findByLabelText('Código');
}

/** iOS has no hardware button, so the header's button is pressed there. */
async function pressBackButton() {
  if (Platform.OS === 'android') await pressSystemBack();
  else fireEvent.press(screen.getByLabelText('Voltar'));
}

test.each(['/entrar', '/loja'])(
  'back from the code step at %s returns to the typed number',
  async (path) => {
    await mountApp(server.transport, { path });
    await requestCode();
    await pressBackButton();
    expect(screen.getByLabelText(IDENTIFIER_LABEL)).toHaveDisplayValue(
      TYPED_PHONE,
    );
  },
);

test("back from the code step of Booking's sheet returns to the typed number", async () => {
  const { id, services } = server.shop;
  await mountApp(server.transport, {
    path: `/agendar/${id}?serviceIds=${services[0].id}`,
  });
  fireEvent.press(await screen.findByText('10:00'));
  fireEvent.press(screen.getByText('Confirmar'));
  await requestCode();
  await act(async () => fireEvent(screen.getByTestId('sheet'), 'requestClose'));
  expect(await screen.findByLabelText(IDENTIFIER_LABEL)).toHaveDisplayValue(
    TYPED_PHONE,
  );
});
