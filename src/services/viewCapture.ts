import type { View } from 'react-native';

export type CaptureFormat = 'jpg' | 'png';

export interface ViewCapture {
  /**
   * Draws `view` at the screen's pixel density and returns the path of a temporary file. It does
   * not wait for images, and can succeed with a blank result.
   */
  captureView(view: View, format: CaptureFormat): Promise<string>;
}
