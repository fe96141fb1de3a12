import type { Position } from '@worktime/domain';
import * as Location from 'expo-location';

/** A later fix would tell where the person went, and not where they punched. */
const PATIENCE_MS = 60_000;

/** On the web expo-location otherwise accepts a cached position of any age. */
const fresh = { accuracy: Location.Accuracy.High, maximumAge: 0, timeout: PATIENCE_MS };

/** Where the device is now, or null if it may not or cannot tell. */
export async function currentPosition(): Promise<Position | null> {
  const askedAt = Date.now();
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const { latitude, longitude, accuracy } = (await Location.getCurrentPositionAsync(fresh))
      .coords;
    if (Date.now() - askedAt > PATIENCE_MS) return null;
    return {
      lat: latitude,
      lon: longitude,
      accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : undefined,
    };
  } catch {
    return null;
  }
}
