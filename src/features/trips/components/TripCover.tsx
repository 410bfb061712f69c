import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { COVER_PHOTOS } from '../../../assets/coverPhotos';
import { StoredImage } from '../../../components/common/StoredImage';
import type { TripWithCover } from '../../../database/repositories/trips';

interface TripCoverProps {
  trip: Pick<TripWithCover, 'coverName' | 'coverPath'>;
  style: ImageProps['style'];
}

export function TripCover({ trip, style }: TripCoverProps): ReactNode {
  return trip.coverPath === null ? (
    <Image source={COVER_PHOTOS[trip.coverName].source} aria-hidden style={style} />
  ) : (
    <StoredImage path={trip.coverPath} aria-hidden style={style} />
  );
}
