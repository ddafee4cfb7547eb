import {
  focusManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../services/services';
import { beginSession, endSession } from '../services/session';
import { useSearchPlace } from './use-search-place';

jest.useFakeTimers();

const manaus = { id: 1302603, name: 'Manaus', uf: 'AM' };
const point = { lat: -3.11, lng: -60.02 };
const location = { isAllowed: jest.fn(), locate: jest.fn() };

const after = (step) =>
  act(async () => {
    step?.();
    await jest.advanceTimersByTimeAsync(10);
  });

async function launch(allowed, answer?) {
  location.isAllowed.mockResolvedValue(allowed);
  location.locate.mockResolvedValue(answer);
  const queries = new QueryClient();
  const { result } = renderHook(useSearchPlace, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queries}>
        <ServicesContext value={{ location }}>{children}</ServicesContext>
      </QueryClientProvider>
    ),
  });
  await after(undefined);
  return result;
}

// Signing out forgets the city.
beforeEach(() => {
  beginSession('token');
  endSession('left');
});

test('a first launch offers the choice and does not prompt', async () => {
  const place = await launch(false);
  expect(place.current).toMatchObject({ choosing: true, locating: false });
  expect(location.locate).not.toHaveBeenCalled();
});

test.each(['off', 'slow'])(
  'a position that is %s gives way to a city, remembered next time',
  async (failure) => {
    const place = await launch(true, { failure });
    expect(place.current).toMatchObject({ choosing: true, failure });
    await after(() => place.current.chooseCity(manaus));
    expect((await launch(true, { failure })).current).toMatchObject({
      choosing: false,
      city: manaus,
    });
  },
);

test('a late fix does not override a city chosen meanwhile', async () => {
  let arrive;
  const place = await launch(
    true,
    new Promise((resolve) => (arrive = resolve)),
  );
  await after(() => place.current.chooseCity(manaus));
  await after(() => arrive({ point }));
  expect(place.current).toMatchObject({ city: manaus, here: undefined });
});

test('on return to the app the position follows a journey, but not a few steps', async () => {
  const place = await launch(true, { point });
  for (const [lat, expected] of [
    [-3.1101, -3.11],
    [-3.2, -3.2],
  ]) {
    location.locate.mockResolvedValue({ point: { ...point, lat } });
    await after(() =>
      [false, true].forEach((on) => focusManager.setFocused(on)),
    );
    expect(place.current.here.lat).toBe(expected);
  }
});
