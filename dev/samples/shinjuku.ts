import type { Position } from '../../domain/geo';

/** Shinjuku 3-chome, which the sample shops and venues stand around. */
export const SHINJUKU: Position = { lat: 35.6909, lng: 139.7053 };
