import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { MAX_PHOTO_BYTES } from '../../../common/rules/documents.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { dropPhotoCopies, readBytes } from './deviceFiles';

// Longest sides and JPEG qualities, tried in turn. 1,600 dots are about 135 an inch on an A4 page.
// Thin strokes suffer more from fewer dots than from a lower quality, so the quality gives way first.
const SIDES = [1600, 1300, 1000, 700];
const QUALITIES = [0.6, 0.45, 0.3];

const SOURCES = {
  camera: [ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync],
  library: [ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync],
};

/** Saving anew also turns HEIC into JPEG, and drops the place where the photo was taken. It lists its `copies`. */
const shrink = async ({ uri, width, height }, format, copies) => {
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  try {
    for (const side of SIDES) {
      if (Math.max(width, height) > side) context.resize({ [width > height ? 'width' : 'height']: side });
      images.push(await context.renderAsync());
      for (const compress of QUALITIES) {
        copies.push(await images.at(-1).saveAsync({ format, compress }));
        const bytes = await readBytes(copies.at(-1));
        if (bytes.length <= MAX_PHOTO_BYTES || format === SaveFormat.PNG) return { mimeType: `image/${format}`, bytes };
      }
    }
    throw new Error('The photo fits at no size.');
  } finally {
    copies.push(...images);
    [context, ...images].forEach((held) => held.release());
  }
};

const photoIn = async (picking, source) => {
  const copies = [];
  try {
    const [photo] = (await picking)?.assets ?? [];
    if (!photo) return null;
    copies.push(photo);
    // A stored PNG is a scan or a screenshot, whose background would turn black in a JPEG if it is transparent.
    const staysPng = source === 'library' && photo.mimeType === 'image/png';
    return await shrink(photo, staysPng ? SaveFormat.PNG : SaveFormat.JPEG, copies);
  } catch {
    throw new Refusal(0, 'photo_unreadable');
  } finally {
    dropPhotoCopies(copies);
  }
};

/**
 * Gives a photo from the `camera` or `library` as `{ mimeType, bytes }`, or null when the user backs out.
 * Without permission, the refusal has `denied`.
 */
export const pickPhoto = async (source) => {
  const [askPermission, launch] = SOURCES[source];
  if (!(await askPermission()).granted) throw new Refusal(0, `${source}_denied`, { denied: true });
  return photoIn(launch({ mediaTypes: ['images'] }), source);
};

/** The photo that Android kept for an app that it closed behind that `source`, or null. */
export const pendingPhoto = (source) => photoIn(ImagePicker.getPendingResultAsync(), source);
