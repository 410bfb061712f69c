import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import type { Coordinates } from '../utils/geodesy';

const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  kind: z
    .enum([
      'peak',
      'pass',
      'range',
      'valley',
      'landform',
      'glacier',
      'lake',
      'river',
      'waterfall',
      'spring',
      'coast',
      'island',
      'forest',
      'park',
      'trail',
      'campsite',
      'hut',
      'town',
      'other',
    ])
    .catch('other'),
  region: z.string().optional(),
  elevationMeters: z.number().optional(),
});

export type Place = z.infer<typeof placeSchema>;

/** Ranks by nearness to `center`, which is sent rounded to 0.1° (about 11 km). */
export async function searchPlaces(
  httpClient: AxiosInstance,
  query: string,
  center: Coordinates | null,
  signal: AbortSignal,
): Promise<Place[]> {
  const response = await httpClient.get('/places', {
    params: { q: query, lat: center?.lat.toFixed(1), lon: center?.lon.toFixed(1) },
    signal,
  });
  return z.array(placeSchema).parse(response.data);
}
