import { router } from 'expo-router';
import { useEffect } from 'react';
import { forgetRecoveredPhoto, recoverPhoto } from '../../stores/photoStore';
import { notify } from '../ui';

// Returns to the screen that opened the camera, when the app had to start again meanwhile.
const PhotoRecovery = () => {
  useEffect(() => {
    recoverPhoto().then((path) => path && router.push(path), notify.failure);
    return forgetRecoveredPhoto;
  }, []);

  return null;
};

export default PhotoRecovery;
