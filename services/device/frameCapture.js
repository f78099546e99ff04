import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { FRAME_QUALITY, FRAME_SIZE, getCenterSquare } from '../face/frameFormat.js';

/** Where expo-image-manipulator saves, under the cache directory, on both platforms. */
const MANIPULATOR_DIRECTORY_NAME = 'ImageManipulator';

async function readAndDeleteFile(uri) {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/** Android's scaler reads 4 pixels for each that it writes, so a step beyond 2 times would alias. */
function resizeByHalving(context, startSize) {
  let size = startSize;
  do {
    size = Math.max(Math.ceil(size / 2), FRAME_SIZE);
    context.resize({ width: size, height: size });
  } while (size > FRAME_SIZE);
}

/**
 * Takes a photo with a CameraView and returns the JPEG bytes of its frame. The full photo stays in
 * native memory. The frame is on disk only between being encoded and being read.
 */
export async function captureFrame(cameraView) {
  const picture = await cameraView.takePictureAsync({ pictureRef: true, shutterSound: false });
  let context;
  let frame;
  try {
    const square = getCenterSquare(picture);
    context = ImageManipulator.manipulate(picture).crop(square);
    resizeByHalving(context, square.width);
    frame = await context.renderAsync();
    const { uri } = await frame.saveAsync({ format: SaveFormat.JPEG, compress: FRAME_QUALITY });
    return await readAndDeleteFile(uri);
  } finally {
    [frame, context, picture].forEach((sharedObject) => sharedObject?.release());
  }
}

/** Deletes any frame that was on disk when the app was last killed. */
export function deleteLeftoverFrames() {
  const directory = new Directory(Paths.cache, MANIPULATOR_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
