import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { photoColors } from '../../theme/tokens';

/** Darkens the lower part of a photo so that white text on it is legible. */
export function PhotoScrim(): ReactNode {
  const { Gradient } = useServices();
  return (
    <Gradient colors={[photoColors.transparent, photoColors.scrim]} locations={[0.25, 0.85]} />
  );
}
