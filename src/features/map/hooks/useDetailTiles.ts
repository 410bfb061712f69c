import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { listTileArchives, type TileArchive } from '../../../api/tiles';
import { useConnectionType } from '../../../hooks/useConnectionType';
import { useServices } from '../../../services/ServicesContext';

const NO_ARCHIVES: TileArchive[] = [];

export interface DetailTiles {
  /** A new array after each retry, which makes the map request its tiles again. */
  archives: TileArchive[];
  /** The phone is offline, or the backend did not answer. */
  isOffline: boolean;
  reportTileError(): void;
  retryTiles(): void;
}

export function useDetailTiles(): DetailTiles {
  const { connectivity, httpClient } = useServices();
  const connectionType = useConnectionType();
  const [hasTileError, setHasTileError] = useState(false);
  const { data, isError, refetch } = useQuery({
    queryKey: ['tileArchives'],
    queryFn: () => listTileArchives(httpClient),
    structuralSharing: false,
    gcTime: 0,
  });
  const hasError = isError || hasTileError;

  const retryTiles = useLatestCallback(() => {
    setHasTileError(false);
    refetch();
  });

  useEffect(
    () => (hasError ? connectivity.subscribe(retryTiles) : undefined),
    [connectivity, hasError, retryTiles],
  );

  return {
    archives: data ?? NO_ARCHIVES,
    isOffline: connectionType === 'offline' || hasError,
    reportTileError: () => setHasTileError(true),
    retryTiles,
  };
}
