import { NavigationContext } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { use } from 'react';
import { cachingOf } from '../stores/queryClient';
import { read } from '../stores/register';

export const queryOf = (route, params = {}) => ({
  queryKey: [route, params],
  queryFn: () => read(route, params),
  ...cachingOf(route),
});

/** Tells the query client which screen a read is for, if any. */
export const useReaderMeta = () => ({ screen: use(NavigationContext) });

/** `useRead('/courses/:id', { id })`. `options` are react-query's, such as `enabled` and `placeholderData`. */
export const useRead = (route, params, options) =>
  useQuery({ ...queryOf(route, params), meta: useReaderMeta(), ...options });
