import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { sizes } from '../config/theme';

const subscribe = (onChange) => {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
};

const isWide = () => Dimensions.get('window').width >= sizes.wideFrom;

/** Whether there is room for the desk layout. A keyboard that resizes the window renders nothing again. */
export const useIsWide = () => useSyncExternalStore(subscribe, isWide);
