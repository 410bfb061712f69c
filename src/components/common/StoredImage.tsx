import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';

interface StoredImageProps extends Omit<ImageProps, 'source'> {
  /** Relative to the documents directory. */
  path: string;
}

export function StoredImage({ path, ...imageProps }: StoredImageProps): ReactNode {
  const { files } = useServices();
  return (
    <Image
      recyclingKey={path}
      {...imageProps}
      source={{ uri: files.getUri(files.getDocumentPath(path)) }}
    />
  );
}
