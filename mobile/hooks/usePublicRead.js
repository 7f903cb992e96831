import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api/client';
import { cachingOf } from '../stores/queryClient';

/** Like `useRead`, for the routes that answer before anyone is signed in. */
export const usePublicRead = (route, params = {}) =>
  useQuery({
    queryKey: [route, params],
    queryFn: async () => (await api.get(route, { params })).data,
    ...cachingOf(route),
  });
