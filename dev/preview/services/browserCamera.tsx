import { Image } from 'expo-image';
import { useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COVER_PHOTOS } from '../../../src/assets/coverPhotos';
import type { Camera, CameraPosition, ViewfinderProps } from '../../../src/services/camera';
import type { FakeServices } from '../../fakes/createFakeServices';
import type { BundledImage } from '../../fakes/fakeBundledImages';
import { writeSystemFile } from '../../fakes/writeSystemFile';
import { browserBundledImages } from './browserImageProcessor';

/** The central 3:4 part of a cover photo for each camera. */
const SCENES: Record<CameraPosition, BundledImage> = {
  back: { source: COVER_PHOTOS['alpine-trail'].source, x: 315, y: 0, width: 810, height: 1080 },
  front: { source: COVER_PHOTOS['forest-creek'].source, x: 416, y: 0, width: 608, height: 810 },
};

export function createBrowserCamera({ camera, files }: FakeServices): Camera {
  function Viewfinder({ ref, position }: ViewfinderProps): ReactNode {
    const scene = SCENES[position];
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => writeSystemFile(files, await browserBundledImages.readJpeg(scene)),
    }));
    return <Image source={scene.source} aria-hidden style={StyleSheet.absoluteFill} />;
  }

  return { ...camera, Viewfinder };
}
