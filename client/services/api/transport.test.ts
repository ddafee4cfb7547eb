import { httpTransport } from './transport';

let xhr;
beforeEach(() => {
  xhr = {
    upload: {},
    open: jest.fn(),
    send: jest.fn(),
    abort: () => xhr.onabort(),
  };
  globalThis.XMLHttpRequest = jest.fn(() => xhr);
});

const sendRequest = (signal = new AbortController().signal) =>
  httpTransport({
    method: 'GET',
    url: 'https://aprumo.test/health',
    headers: {},
    signal,
  });

test.each(['onerror', 'ontimeout'])('%s rejects the request', async (event) => {
  const reply = sendRequest();
  xhr[event]();
  await expect(reply).rejects.toThrow('No response to the GET request');
});

test('aborting the signal rejects the request', async () => {
  const controller = new AbortController();
  const reply = sendRequest(controller.signal);
  controller.abort();
  await expect(reply).rejects.toThrow('No response to the GET request');
});
