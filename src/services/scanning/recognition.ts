import TextRecognition from '@react-native-ml-kit/text-recognition';
import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { cropOfFrame, type Box, type Size } from '../../domain/scan/geometry';
import type { TextLine } from '../../domain/scan/plateReading';

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

/** Takes one still and reads the part of it that lies in the frame. */
export async function readCameraFrame(
  camera: CameraView,
  frame: Box,
  view: Size,
): Promise<TextLine[]> {
  const photo = await camera.takePictureAsync({ pictureRef: true, shutterSound: false });
  // The types do not say so, but a camera that has just unmounted gives nothing.
  if (!photo) return [];
  try {
    return await recogniseText(photo, cropOfFrame(frame, view, photo));
  } finally {
    photo.release();
  }
}

/** ML Kit reads only files, so the image is saved for the length of the call. */
export async function recogniseText(source: ImageSource, crop?: Box): Promise<TextLine[]> {
  const uri = await saveUpright(source, crop);
  try {
    const { blocks } = await TextRecognition.recognize(uri);
    return blocks.flatMap(({ lines }) => lines.map(({ text, frame }) => ({ text, frame })));
  } finally {
    new File(uri).delete();
  }
}

async function saveUpright(source: ImageSource, crop?: Box): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (crop) {
      context.crop({
        originX: crop.left,
        originY: crop.top,
        width: crop.width,
        height: crop.height,
      });
    }
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ compress: 0.9 }).finally(() => image.release());
    return uri;
  } finally {
    context.release();
  }
}
