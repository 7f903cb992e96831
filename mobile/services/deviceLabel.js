import * as Device from 'expo-device';
import { Platform } from 'react-native';

// Some Android makers give a build fingerprint as the system's name.
const systemName = () => (Platform.OS === 'android' ? 'Android' : Device.osName);

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/** How an administrator will recognise this device, such as "TECNO KG5k · Android 11". */
export const deviceLabel = () => {
  const { brand, modelName, osVersion } = Device;
  const isBrandInModel = modelName?.toLowerCase().includes(brand?.toLowerCase());
  const model = joined([!isBrandInModel && brand, modelName], ' ');
  return joined([Platform.OS === 'web' && 'Web', model, joined([systemName(), osVersion], ' ')], ' · ');
};
