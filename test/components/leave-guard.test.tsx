import { navigationRef } from '@aprumo/client/app/navigation/nav';
import { useLeaveGuard } from '@aprumo/client/app/navigation/use-leave-guard';
import { OverlayHost } from '@aprumo/client/components/layer';
import { startI18n } from '@aprumo/client/locales/i18n';
import { common } from '@aprumo/client/locales/pt-br/common';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { pressSystemBack } from './system-back';

startI18n({ common });

const Stack = createNativeStackNavigator();

function GuardedForm({ isDirty, stepBack }) {
  useLeaveGuard(isDirty, stepBack);
  return null;
}

const renderForm = (props) =>
  renderAsync(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">
          {() => <GuardedForm {...props} />}
        </Stack.Screen>
      </Stack.Navigator>
      <OverlayHost />
    </NavigationContainer>,
  );

const getRouteName = () => navigationRef.getCurrentRoute().name;

beforeEach(() => jest.useFakeTimers());

test('back leaves an unchanged form without a dialog', async () => {
  await renderForm({ isDirty: false });
  await pressSystemBack();
  expect(getRouteName()).toBe('Home');
});

test.each([
  [common.discard.confirm, 'Home'],
  [common.discard.cancel, 'Form'],
])('back on a dirty form, then "%s", ends at %s', async (label, expected) => {
  await renderForm({ isDirty: true });
  await pressSystemBack();
  await fireEventAsync.press(screen.getByText(label));
  expect(getRouteName()).toBe(expected);
});

test('back in a wizard goes to the previous step instead of leaving', async () => {
  const stepBack = jest.fn();
  await renderForm({ isDirty: false, stepBack });
  await pressSystemBack();
  expect(stepBack).toHaveBeenCalledTimes(1);
  expect(getRouteName()).toBe('Form');
});
