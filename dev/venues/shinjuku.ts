import type { Position } from '../../domain/geo';

/** Where "stand in Shinjuku" puts the phone: 新宿三丁目, amid the sample venues. */
export const SHINJUKU: Position = { lat: 35.6909, lng: 139.7046 };
