import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Refusal } from '../../../common/rules/refusal.js';

// About 170 dots an inch on an A4 page: every word stays legible, in a few hundred kilobytes.
const LONGEST_SIDE = 2000;

const SOURCES = {
  camera: [ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync],
  library: [ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync],
};

// Saving anew also turns HEIC into JPEG, and drops the place where the photo was taken.
const shrink = async ({ uri, mimeType, width, height }) => {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) context.resize({ [width > height ? 'width' : 'height']: LONGEST_SIDE });
  // As a JPEG, a transparent background would turn black.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format, compress: 0.7 });
  context.release();
  image.release();
  return { uri: saved.uri, name: `photo.${format}`, mimeType: `image/${format}` };
};

const photoIn = async (picking) => {
  try {
    const assets = (await picking)?.assets;
    return assets ? await shrink(assets[0]) : null;
  } catch {
    throw new Refusal(0, 'photo_unreadable');
  }
};

/** Gives a photo from the `camera` or `library` as `pickFile` would. Without permission, the refusal has `denied`. */
export const pickPhoto = async (source) => {
  const [askPermission, launch] = SOURCES[source];
  if (!(await askPermission()).granted) throw new Refusal(0, `${source}_denied`, { denied: true });
  return photoIn(launch({ mediaTypes: ['images'] }));
};

/** The photo that Android kept for an app that it closed behind the camera, or null. */
export const pendingPhoto = () => photoIn(ImagePicker.getPendingResultAsync());
