import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getErrorStatus, isTimeoutError } from '../../../api/httpClient';
import { searchPlaces, type Place } from '../../../api/places';
import { useServices } from '../../../services/ServicesContext';
import type { Coordinates } from '../../../utils/geodesy';

const DEBOUNCE_MS = 400;
const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
const NO_PLACES: Place[] = [];

export type SearchFailure = 'noResults' | 'tooLong' | 'timeout' | 'rateLimited' | 'offline';
type SearchStatus = 'idle' | 'searching' | 'found' | SearchFailure;

export interface PlaceSearch {
  text: string;
  status: SearchStatus;
  /** Empty unless `status` is `found`. */
  places: Place[];
  setText(text: string): void;
  retrySearch(): void;
}

function getRequestFailure(error: unknown): SearchFailure {
  if (isTimeoutError(error)) {
    return 'timeout';
  }
  return getErrorStatus(error) === 429 ? 'rateLimited' : 'offline';
}

/** `getCenter` is read when a request starts, so moving the map does not search again. */
export function usePlaceSearch(getCenter: () => Coordinates | null): PlaceSearch {
  const { httpClient } = useServices();
  const [text, setText] = useState('');
  const [debouncedQuery, setDebouncedQuery] = useState('');
  const query = text.trim();

  useEffect(() => {
    if (query === debouncedQuery) {
      return;
    }
    const timeoutId = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [debouncedQuery, query]);

  // A change of `query` aborts the previous request, so a stale reply is never shown.
  const { data, error, isPending, isFetching, refetch } = useQuery({
    queryKey: ['places', query],
    queryFn: ({ signal }) => searchPlaces(httpClient, query, getCenter(), signal),
    enabled:
      query === debouncedQuery &&
      query.length >= MIN_QUERY_LENGTH &&
      query.length <= MAX_QUERY_LENGTH,
    gcTime: 0,
  });

  function getStatus(): SearchStatus {
    if (query.length < MIN_QUERY_LENGTH) {
      return 'idle';
    }
    if (query.length > MAX_QUERY_LENGTH) {
      return 'tooLong';
    }
    if (isPending || isFetching) {
      return 'searching';
    }
    if (error) {
      return getRequestFailure(error);
    }
    return data?.length ? 'found' : 'noResults';
  }

  return {
    text,
    status: getStatus(),
    places: data ?? NO_PLACES,
    setText,
    retrySearch: () => refetch(),
  };
}
