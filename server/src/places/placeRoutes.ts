import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { latitudeSchema, longitudeSchema } from './numberSchemas';
import { searchPlaces } from './searchPlaces';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 100;
const MAX_REQUESTS_PER_MINUTE = 300;

const querySchema = z
  .object({
    q: z.string().trim().min(MIN_QUERY_LENGTH).max(MAX_QUERY_LENGTH),
    lat: latitudeSchema.optional(),
    lon: longitudeSchema.optional(),
  })
  .refine(
    ({ lat, lon }) => (lat === undefined) === (lon === undefined),
    'lat and lon must be given together',
  );

export const registerPlaceRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  app,
  { database },
) => {
  const config = { rateLimit: { max: MAX_REQUESTS_PER_MINUTE } };

  app.get('/places', { config, schema: { querystring: querySchema } }, async request => {
    const { q: query, lat, lon } = request.query;
    const center = lat === undefined || lon === undefined ? undefined : { lat, lon };
    const places = await searchPlaces(database, query, center);
    return places.map(place => ({
      id: place.id,
      name: place.name,
      lat: place.lat,
      lon: place.lon,
      kind: place.kind,
      region: place.region ?? undefined,
      elevationMeters: place.elevationMeters ?? undefined,
    }));
  });
};
