import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Keyboard,
  Platform,
  ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { startI18n } from '../locales/i18n';
import { common } from '../locales/pt-br/common';
import { Screen } from './screen';
import { Sheet } from './sheet';
import { TextField } from './text-field';

startI18n({ common });

const SYSTEM_BAR_HEIGHT = 24;
/** From the bottom of the window to the top of the keyboard. */
const KEYBOARD_HEIGHT = 300;
const FIELD_HEIGHT = 80;
const TOP_MARGIN = 8;
const BOTTOM_MARGIN = 128;
const isIos = Platform.OS === 'ios';

function showKeyboard() {
  const [eventName, height] = isIos
    ? ['keyboardWillShow', KEYBOARD_HEIGHT]
    : ['keyboardDidShow', KEYBOARD_HEIGHT - SYSTEM_BAR_HEIGHT];
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
}

function hideKeyboard() {
  const eventName = isIos ? 'keyboardWillHide' : 'keyboardDidHide';
  act(() => DeviceEventEmitter.emit(eventName, {}));
}

const NameField = (props) => (
  <TextField label="Nome" value="" onChangeText={jest.fn()} {...props} />
);

const FormScreen = (props) => (
  <Screen title="Perfil">
    <NameField {...props} />
  </Screen>
);

/** Lays out a field at `fieldTop` in a 400-point viewport. */
async function renderForm({ fieldTop }) {
  await renderAsync(<FormScreen />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  // React Native's Jest preset shares one `measureLayout` mock between all views.
  const { getInnerViewRef, measureLayout, scrollTo } = scrollView.instance;
  getInnerViewRef.mockReturnValue({});
  measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, fieldTop, 320, FIELD_HEIGHT),
  );
  const resizeViewport = (height) =>
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height } } });
  resizeViewport(400);
  return { scrollTo, resizeViewport };
}

/** `fireEvent` calls one handler only, so the bubbled event is fired separately. */
function focusField() {
  fireEvent(screen.getByLabelText('Nome'), 'focus');
  fireEvent(screen.getByText('Nome'), 'focus');
  showKeyboard();
}

async function renderSheet(onClose = jest.fn()) {
  await renderAsync(
    <Screen title="Perfil">
      <Sheet title="Serviço" onClose={onClose}>
        <NameField autoFocus />
      </Sheet>
    </Screen>,
  );
  await screen.findByText('Serviço');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .mocked(useSafeAreaInsets)
    .mockReturnValue({ top: 48, bottom: SYSTEM_BAR_HEIGHT, left: 0, right: 0 });
  hideKeyboard();
});

describe('a screen', () => {
  test('avoids a keyboard that opened before it mounted', async () => {
    showKeyboard();
    await renderAsync(<FormScreen />);
    expect(screen.getByTestId('bottom-inset')).toHaveStyle({
      height: KEYBOARD_HEIGHT,
    });
  });

  test('avoids only the system bar after the keyboard closes', async () => {
    await renderAsync(<FormScreen />);
    showKeyboard();
    hideKeyboard();
    expect(screen.getByTestId('bottom-inset')).toHaveStyle({
      height: SYSTEM_BAR_HEIGHT,
    });
  });

  test('does not scroll to a focused field that is visible', async () => {
    const { scrollTo } = await renderForm({ fieldTop: 150 });
    focusField();
    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('scrolls to the focused field when the keyboard shrinks the viewport', async () => {
    const { scrollTo, resizeViewport } = await renderForm({ fieldTop: 150 });
    focusField();
    resizeViewport(250);
    expect(scrollTo).toHaveBeenLastCalledWith({
      y: 150 + FIELD_HEIGHT + BOTTOM_MARGIN - 250,
    });
  });

  test("keeps the focused field's label visible in a very short viewport", async () => {
    const { scrollTo, resizeViewport } = await renderForm({ fieldTop: 150 });
    focusField();
    resizeViewport(100);
    expect(scrollTo).toHaveBeenLastCalledWith({ y: 150 - TOP_MARGIN });
  });

  test('scrolls to a new error outside the viewport', async () => {
    const { scrollTo } = await renderForm({ fieldTop: 900 });
    await screen.rerenderAsync(<FormScreen error="Informe o nome." />);
    expect(scrollTo).toHaveBeenLastCalledWith({
      y: 900 + FIELD_HEIGHT + BOTTOM_MARGIN - 400,
    });
  });
});

describe('a sheet', () => {
  test('avoids the keyboard without resizing the screen beneath', async () => {
    await renderSheet();
    showKeyboard();
    expect(screen.getByTestId('sheet')).toHaveStyle({
      paddingBottom: KEYBOARD_HEIGHT,
    });
    expect(screen.getByTestId('bottom-inset')).toHaveStyle({
      height: SYSTEM_BAR_HEIGHT,
    });
  });

  test('stays open when a backdrop tap dismisses the keyboard', async () => {
    const onClose = jest.fn();
    await renderSheet(onClose);
    showKeyboard();
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    fireEvent.press(screen.getByTestId('sheet-backdrop'));
    await act(() => jest.runAllTimersAsync());
    expect(dismiss).toHaveBeenCalled();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('focuses its autoFocus field once it has opened', async () => {
    await renderSheet();
    await act(() => jest.runAllTimersAsync());
    expect(screen.getByLabelText('Nome')).toHaveProp('autoFocus', true);
  });
});
