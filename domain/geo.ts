export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const KM_PER_DEGREE = radians(1) * EARTH_RADIUS_KM;

/** A displacement on flat ground, which a city is near enough to. */
export interface Offset {
  eastKm: number;
  northKm: number;
}

export function offsetBetween(from: Point, to: Point): Offset {
  return {
    eastKm: (to.lng - from.lng) * KM_PER_DEGREE * Math.cos(radians(from.lat)),
    northKm: (to.lat - from.lat) * KM_PER_DEGREE,
  };
}

export function movedBy(from: Point, { eastKm, northKm }: Offset): Point {
  return {
    lat: from.lat + northKm / KM_PER_DEGREE,
    lng: from.lng + eastKm / KM_PER_DEGREE / Math.cos(radians(from.lat)),
  };
}

/** A point as x, y, z in km from the Earth's centre, as the search index holds it. */
export function inSpace({ lat, lng }: Point): [number, number, number] {
  const fromAxis = EARTH_RADIUS_KM * Math.cos(radians(lat));
  return [
    fromAxis * Math.cos(radians(lng)),
    fromAxis * Math.sin(radians(lng)),
    EARTH_RADIUS_KM * Math.sin(radians(lat)),
  ];
}

/** The way over the ground between two points this far apart in space. */
export function overGroundKm(straightKm: number): number {
  const diameter = 2 * EARTH_RADIUS_KM;
  return diameter * Math.asin(Math.min(1, straightKm / diameter));
}
