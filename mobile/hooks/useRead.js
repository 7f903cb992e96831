import { useQuery } from '@tanstack/react-query';
import { cachingOf } from '../stores/queryClient';
import { read } from '../stores/register';

export const queryOf = (route, params = {}) => ({
  queryKey: [route, params],
  queryFn: () => read(route, params),
  ...cachingOf(route),
});

/** `useRead('/courses/:id', { id })`. `options` are react-query's, such as `enabled` and `placeholderData`. */
export const useRead = (route, params, options) => useQuery({ ...queryOf(route, params), ...options });
