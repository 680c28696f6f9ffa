export interface Position {
  lat: number;
  lng: number;
}

/** How far Here now looks, in metres. */
export const NEARBY_RADIUS = 500;

export const EARTH_RADIUS = 6_371_000;
const RADIAN = Math.PI / 180;

export function positionOf({ lat, lng }: Partial<Position>): Position | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** Great-circle distance, in metres. */
export function distanceBetween(a: Position, b: Position): number {
  const northSouth = Math.sin(((b.lat - a.lat) * RADIAN) / 2) ** 2;
  const eastWest = Math.sin(((b.lng - a.lng) * RADIAN) / 2) ** 2;
  const haversine = northSouth + Math.cos(a.lat * RADIAN) * Math.cos(b.lat * RADIAN) * eastWest;
  return 2 * EARTH_RADIUS * Math.asin(Math.sqrt(haversine));
}
