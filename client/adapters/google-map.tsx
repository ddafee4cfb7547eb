import { movedBy, type Point } from '@aprumo/domain/geo';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';
import type { MapViewProps } from '../services/map';
import { palettes } from '../theme/tokens';

const coordinateOf = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

function regionAround(center: Point, radiusKm: number): Region {
  const corner = movedBy(center, { eastKm: radiusKm, northKm: radiusKm });
  return {
    ...coordinateOf(center),
    latitudeDelta: 2 * (corner.lat - center.lat),
    longitudeDelta: 2 * (corner.lng - center.lng),
  };
}

export function GoogleMap({
  label,
  center: { lat, lng },
  radiusKm,
  pins,
  selectedId,
  here,
  still = false,
  onPinPress,
  onPick,
}: MapViewProps): ReactElement {
  const map = useRef<MapView>(null);
  const region = useMemo(
    () => regionAround({ lat, lng }, radiusKm),
    [lat, lng, radiusKm],
  );
  useEffect(() => map.current?.animateToRegion(region), [region]);

  return (
    <View style={[styles.fill, still && styles.untouchable]}>
      <MapView
        ref={map}
        style={styles.fill}
        accessibilityLabel={label}
        provider={PROVIDER_GOOGLE}
        initialRegion={region}
        liteMode={still}
        showsUserLocation={here !== undefined}
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          // Android passes a pin's tap on to the map.
          if (action === 'marker-press') return;
          onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude });
        }}
      >
        {pins.map(({ id, title, point }) => (
          <Marker
            // Android repaints a pin only when it is mounted anew.
            key={`${id} ${id === selectedId}`}
            accessibilityLabel={title}
            coordinate={coordinateOf(point)}
            pinColor={palettes[id === selectedId ? 'warning' : 'customer'].main}
            onPress={() => {
              map.current?.animateCamera({ center: coordinateOf(point) });
              onPinPress?.(id);
            }}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
