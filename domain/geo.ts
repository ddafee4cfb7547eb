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

export function kmBetween(a: Point, b: Point): number {
  const { eastKm, northKm } = offsetBetween(a, b);
  return Math.hypot(eastKm, northKm);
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

/** The middle of some points, and how far they reach from it along either axis. */
export function spreadOf(points: Point[]): { center: Point; radiusKm: number } {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  const corner = { lat: Math.max(...lats), lng: Math.max(...lngs) };
  const center = {
    lat: (Math.min(...lats) + corner.lat) / 2,
    lng: (Math.min(...lngs) + corner.lng) / 2,
  };
  const { eastKm, northKm } = offsetBetween(center, corner);
  return { center, radiusKm: Math.max(eastKm, northKm) };
}
