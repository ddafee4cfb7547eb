import type { Point } from '@aprumo/domain/geo';
import type { ComponentType } from 'react';

export interface MapPin {
  id: string;
  title: string;
  point: Point;
}

/** The map fills its parent. */
export interface MapViewProps {
  /** What a screen reader calls the map. */
  label: string;
  /** The map moves here whenever this or the radius changes. */
  center: Point;
  /** How far around the centre is in view. */
  radiusKm: number;
  pins: MapPin[];
  selectedId?: string;
  /** Where the person is, if known. */
  here?: Point;
  /** A picture that takes no touches, for use inside a scrolling page. */
  still?: boolean;
  /** The map also brings the tapped pin to its middle. */
  onPinPress?: (id: string) => void;
  /** A tap beside the pins. */
  onPick?: (point: Point) => void;
}

export type MapView = ComponentType<MapViewProps>;
