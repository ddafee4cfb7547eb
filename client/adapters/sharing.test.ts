import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sheet = {
  name: 'extrato 01/2027.csv',
  mimeType: 'text/csv',
  text: 'Data;Valor',
};

test('a link goes out as a message, and dismissing the sheet is no error', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'dismissedAction' });
  await sharing.shareText('https://aprumo.example/b/navalha');
  expect(share).toHaveBeenCalledWith({
    message: 'https://aprumo.example/b/navalha',
  });
});

test('a file is shared under a safe name, replacing an earlier one', async () => {
  await sharing.shareFile({ ...sheet, text: 'an older and longer export' });
  await sharing.shareFile(sheet);
  const file = new File(Paths.cache, 'extrato 01-2027.csv');
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, {
    mimeType: 'text/csv',
  });
  expect(await file.text()).toBe(sheet.text);
});

test('a sheet that cannot open rejects', async () => {
  jest
    .mocked(shareAsync)
    .mockRejectedValueOnce(new Error('Another share is open'));
  await expect(sharing.shareFile(sheet)).rejects.toThrow(
    'Another share is open',
  );
});
