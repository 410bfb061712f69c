/** A top-to-bottom gradient that fills its parent and ignores touches. */
export interface GradientProps {
  colors: readonly string[];
  /** One offset from 0 to 1 per color. */
  locations: readonly number[];
}
