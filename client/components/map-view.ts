import { createElement, type ReactElement } from 'react';
import type { MapViewProps } from '../services/map';
import { useService } from '../services/services';

export const STREET_RADIUS_KM = 0.3;
export const CITY_RADIUS_KM = 4;

export const useHasMap = (): boolean => useService('MapView') !== null;

/** The entry point's map, or nothing in a build that has none. */
export function MapView(props: MapViewProps): ReactElement | null {
  const map = useService('MapView');
  return map && createElement(map, props);
}
