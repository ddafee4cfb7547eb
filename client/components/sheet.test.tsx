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
import { StackedContainerContext } from './overlays/overlay-container';
import { useOverlays } from './overlays/store';
import { ScreenFocusContext } from './screen-context';
import { Sheet } from './sheet';
import { toast } from './toast';

startI18n({ common });

const StackedContainer = ({ children }) => children;

function DirtySheet({ isScreenFocused = true, children }) {
  const [isOpen, setOpen] = useState(true);
  return (
    <StackedContainerContext value={StackedContainer}>
      <ScreenFocusContext value={isScreenFocused}>
        {isOpen && (
          <Sheet title="Serviço" dirty onClose={() => setOpen(false)}>
            <Button label="Copiar" onPress={() => toast.success('Copiado')} />
            <Button label="Salvar" onPress={() => setOpen(false)} />
            {children}
          </Sheet>
        )}
      </ScreenFocusContext>
      <OverlayHost />
    </StackedContainerContext>
  );
}

async function renderSheet(children) {
  await renderAsync(<DirtySheet>{children}</DirtySheet>);
  await screen.findByText('Serviço');
}

/** Throws if there are two modals, which iOS cannot present. */
const getModal = () => screen.UNSAFE_getByType(Modal);
const pressBack = () => fireEvent(getModal(), 'requestClose');

beforeEach(() => {
  jest.useFakeTimers();
  useOverlays.setState(useOverlays.getInitialState());
});

test('back on a dirty sheet opens the discard dialog in the same modal', async () => {
  await renderSheet();
  pressBack();
  expect(within(getModal()).getByText('Descartar alterações?')).toBeTruthy();
});

test('back closes the dialog and leaves the sheet open', async () => {
  await renderSheet();
  pressBack();
  pressBack();
  expect(screen.queryByText('Descartar alterações?')).toBeNull();
  expect(screen.getByText('Serviço')).toBeOnTheScreen();
});

test('confirming the discard dialog closes the sheet', async () => {
  await renderSheet();
  pressBack();
  fireEvent.press(screen.getByRole('button', { name: 'Descartar' }));
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0),
  );
});

test('a toast renders above an open sheet', async () => {
  await renderSheet();
  fireEvent.press(screen.getByText('Copiar'));
  expect(within(getModal()).getByText('Copiado')).toBeOnTheScreen();
});

test('a toast stays visible after its sheet closes', async () => {
  await renderSheet();
  fireEvent.press(screen.getByText('Copiar'));
  fireEvent.press(screen.getByText('Salvar'));
  expect(screen.getByText('Copiado')).toBeOnTheScreen();
});

test('a second sheet uses the stacked container instead of a second modal', async () => {
  await renderSheet(<Sheet title="Horário" onClose={jest.fn()} />);
  await screen.findByText('Horário');
  const container = within(getModal()).UNSAFE_getByType(StackedContainer);
  expect(within(container).getByText('Horário')).toBeOnTheScreen();
});

test('a sheet is hidden while its screen is not focused', async () => {
  await renderSheet();
  await screen.rerenderAsync(<DirtySheet isScreenFocused={false} />);
  expect(screen.queryByText('Serviço')).toBeNull();

  await screen.rerenderAsync(<DirtySheet />);
  expect(await screen.findByText('Serviço')).toBeOnTheScreen();
});
