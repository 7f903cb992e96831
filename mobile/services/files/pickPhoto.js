import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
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

// A PNG's colour type is at this byte. Plain grey is 0, and plain colour 2.
const COLOUR_TYPE = 25;

// On iOS the library gives every copy an alpha channel, so only the original tells.
const mayBeTransparent = async (original, copy) => {
  const bytes = Platform.OS === 'ios' ? await readBytes(original) : copy.bytes;
  return ![0, 2].includes(bytes[COLOUR_TYPE]);
};

const fits = ({ bytes }) => bytes.length <= MAX_PHOTO_BYTES;

/** Saving anew also turns HEIC into JPEG, and drops the place where the photo was taken. It lists its `copies`. */
const shrink = async ({ uri, width, height }, prefersPng, copies) => {
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  const render = async () => images.push(await context.renderAsync());
  const save = async (format, compress) => {
    copies.push(await images.at(-1).saveAsync({ format, compress }));
    return { mimeType: `image/${format}`, bytes: await readBytes(copies.at(-1)) };
  };

  try {
    for (const side of SIDES) {
      if (Math.max(width, height) > side) context.resize({ [width > height ? 'width' : 'height']: side });
      await render();
      if (prefersPng && side === SIDES[0]) {
        const png = await save(SaveFormat.PNG);
        // What is transparent would turn black in a JPEG. The library can lay it on white only in a browser.
        if (fits(png) || (!context.extent && (await mayBeTransparent({ uri }, png)))) return png;
        context.extent?.({ width: images[0].width, height: images[0].height, backgroundColor: 'white' });
        await render();
      }
      for (const compress of QUALITIES) {
        const jpeg = await save(SaveFormat.JPEG, compress);
        if (fits(jpeg)) return jpeg;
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
    // A stored PNG is a scan or a screenshot, which stays sharper as it is.
    return await shrink(photo, source === 'library' && photo.mimeType === 'image/png', copies);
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
