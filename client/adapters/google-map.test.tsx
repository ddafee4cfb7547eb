import { fireEvent, render, screen } from '@testing-library/react-native';
import { GoogleMap } from './google-map';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const center = { lat: -3.13, lng: -60.02 };
const animateToRegion = jest.fn();
const animateCamera = jest.fn();
const props = {
  label: 'Mapa',
  center,
  radiusKm: 10,
  pins: [{ id: 'a', title: 'Navalha', point: center }],
  onPinPress: jest.fn(),
  onPick: jest.fn(),
};

beforeEach(() => {
  render(<GoogleMap {...props} />, {
    createNodeMock: () => ({ animateToRegion, animateCamera }),
  });
});

test('it opens on Google’s map with the radius in view', () => {
  expect(screen.getByLabelText('Mapa').props).toMatchObject({
    provider: 'google',
    initialRegion: {
      latitude: -3.13,
      longitude: -60.02,
      latitudeDelta: expect.closeTo(0.18),
    },
  });
});

test('a tap on a pin picks no point, and a tap beside it does', () => {
  const map = screen.getByLabelText('Mapa');
  const coordinate = { latitude: -3.1, longitude: -60 };
  fireEvent.press(screen.getByLabelText('Navalha'));
  fireEvent.press(map, { nativeEvent: { action: 'marker-press', coordinate } });
  expect(props.onPinPress).toHaveBeenCalledWith('a');
  expect(animateCamera).toHaveBeenCalledWith({
    center: { latitude: -3.13, longitude: -60.02 },
  });
  expect(props.onPick).not.toHaveBeenCalled();

  fireEvent.press(map, { nativeEvent: { coordinate } });
  expect(props.onPick).toHaveBeenCalledWith({ lat: -3.1, lng: -60 });
});

test('choosing a pin keeps the zoom; a new centre frames the map again', () => {
  animateToRegion.mockClear();
  screen.rerender(
    <GoogleMap {...props} center={{ ...center }} selectedId="a" />,
  );
  expect(animateToRegion).not.toHaveBeenCalled();
  screen.rerender(<GoogleMap {...props} center={{ lat: -23.5, lng: -46.6 }} />);
  expect(animateToRegion.mock.lastCall[0].latitude).toBe(-23.5);
});
