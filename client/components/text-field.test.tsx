import { readForm } from '@aprumo/domain/typed/form';
import { parseMoney } from '@aprumo/domain/typed/numbers';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useProblems } from '../hooks/use-problems';
import { startI18n } from '../locales/i18n';
import { common } from '../locales/pt-br/common';
import { Button } from './button';
import { TextField } from './text-field';

startI18n({ common });

function Form() {
  const [price, setPrice] = useState('4,5,0');
  const { errorOf, submit } = useProblems();
  const form = readForm((field) => field('price', parseMoney(price)));
  return (
    <>
      <TextField
        label="Preço"
        value={price}
        error={errorOf('price')}
        onChangeText={setPrice}
      />
      <Button label="Salvar" onPress={() => submit(form, jest.fn())} />
    </>
  );
}

test("a field's error goes when it is edited, and returns if the next save finds the same", async () => {
  await renderAsync(<Form />);
  const error = () => screen.queryByText(common.fields.money_invalid);
  fireEvent.press(screen.getByText('Salvar'));
  expect(error()).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Preço'), '4,5,');
  expect(error()).toBeNull();
  fireEvent.press(screen.getByText('Salvar'));
  expect(error()).toBeOnTheScreen();
});
