import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printing } from './printing';

jest.mock('expo-print');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const expectedOptions = {
  html: '<h1>Janeiro</h1>',
  width: 595,
  height: 842,
  margins: { top: 45, bottom: 45, left: 40, right: 40 },
};

test('closing the print dialog is no error, but a failed job is', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await printing.print(expectedOptions.html);
  expect(printAsync).toHaveBeenCalledWith(expectedOptions);

  const failure = { code: 'ERR_PRINTING_JOB_FAILED' };
  jest.mocked(printAsync).mockRejectedValueOnce(failure);
  await expect(printing.print(expectedOptions.html)).rejects.toBe(failure);
});

test('a PDF is laid out on A4 and shared under its own name', async () => {
  const printed = new File(Paths.cache, '7F3A.pdf');
  printed.write('%PDF');
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: printed.uri, numberOfPages: 1 });

  await printing.sharePdf(expectedOptions.html, 'janeiro.pdf');

  const shared = new File(Paths.cache, 'janeiro.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith(expectedOptions);
  expect(shareAsync).toHaveBeenCalledWith(shared.uri, {
    mimeType: 'application/pdf',
  });
  expect(await shared.text()).toBe('%PDF');
});
