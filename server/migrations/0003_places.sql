CREATE EXTENSION IF NOT EXISTS cube;

-- The distance between unit vectors sorts like the great-circle distance, also across the
-- antimeridian and near the poles.
CREATE FUNCTION to_unit_vector(lat double precision, lon double precision) RETURNS cube
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)]);

CREATE TABLE places (
  id text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  kind text NOT NULL,
  region text,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  elevation_meters double precision,
  population double precision,
  location cube NOT NULL GENERATED ALWAYS AS (to_unit_vector(lat, lon)) STORED,
  -- The normalized name, and every prefix of each of its words.
  search_name text COLLATE "C" NOT NULL,
  prefixes tsvector NOT NULL
);
CREATE INDEX places_search_name ON places (search_name);
CREATE INDEX places_prefixes ON places USING gin (prefixes);
-- For nearest-neighbor scans. strip() does not change the value: it keeps the planner from using
-- this index for plain word lookups, where it is up to 100 times slower than the GIN index.
CREATE INDEX places_location_prefixes ON places USING gist (location, strip(prefixes));

-- The vocabulary for typo correction.
CREATE TABLE place_words (word text COLLATE "C" PRIMARY KEY);

-- Starts of words and of names, such as "cre" or "north fork", that match more than about 1,500
-- places, estimated from a 1% sample. It only chooses between two queries with equal results, so
-- it may be stale.
CREATE MATERIALIZED VIEW common_prefixes AS
SELECT prefix FROM places TABLESAMPLE BERNOULLI (1), LATERAL (
  SELECT unnest(tsvector_to_array(prefixes))
  UNION SELECT left(search_name, generate_series(1, length(search_name)))
) AS place_prefixes (prefix)
GROUP BY prefix HAVING count(*) > 15;
