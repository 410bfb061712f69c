import type { ComponentType, Ref } from 'react';

export type CameraPosition = 'back' | 'front';

export type FlashMode = 'off' | 'auto' | 'on';

export interface CameraDevice {
  position: CameraPosition;
  hasFlash: boolean;
}

export interface ViewfinderHandle {
  /** Returns the path of a temporary JPEG, which the caller removes. */
  capturePhoto(flashMode: FlashMode): Promise<string>;
}

/** The live picture. It fills its parent and must be mounted only with permission. */
export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  position: CameraPosition;
  onError(error: Error): void;
}

export interface Camera {
  hasPermission(): boolean;
  /** Prompts when the system still allows it. Returns whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Returns the default device of each position that has one, back first. */
  listDevices(): Promise<CameraDevice[]>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export type PhotoSource = 'camera' | 'library';
