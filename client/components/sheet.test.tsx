import {
  fireEvent,
  renderAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { startI18n } from '../locales/i18n';
import { common } from '../locales/pt-br/common';
import { Button } from './button';
import { OverlayHost } from './layer';
import { Sheet } from './sheet';
import { toast } from './toast';

startI18n({ common });

function Form() {
  const [open, setOpen] = useState(true);
  return (
    <>
      {open && (
        <Sheet title="Serviço" dirty onClose={() => setOpen(false)}>
          <Button label="Copiar" onPress={() => toast.success('Copiado')} />
          <Button label="Salvar" onPress={() => setOpen(false)} />
        </Sheet>
      )}
      <OverlayHost />
    </>
  );
}

// This throws if there are two, which iOS would not show.
const theModal = () => screen.UNSAFE_getByType(Modal);
const pressBack = () => fireEvent(theModal(), 'requestClose');

beforeEach(async () => {
  jest.useFakeTimers();
  await renderAsync(<Form />);
  await screen.findByText('Serviço');
});

test('back asks before dropping typed text, and closes the question before the sheet', async () => {
  pressBack();
  expect(within(theModal()).getByText('Descartar alterações?')).toBeTruthy();

  pressBack();
  expect(screen.queryByText('Descartar alterações?')).toBeNull();
  expect(screen.getByText('Serviço')).toBeTruthy();

  pressBack();
  fireEvent.press(screen.getByRole('button', { name: 'Descartar' }));
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0),
  );
});

test('a toast shows above an open sheet, and outlives it', async () => {
  fireEvent.press(screen.getByText('Copiar'));
  expect(await within(theModal()).findByText('Copiado')).toBeTruthy();

  fireEvent.press(screen.getByText('Salvar'));
  expect(screen.getByText('Copiado')).toBeTruthy();
});
