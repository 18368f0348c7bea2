import { useQuery } from '@tanstack/react-query';
import axios from 'axios';

import { apiUrl } from '../apiUrl';

export const devClient = axios.create({ baseURL: apiUrl });

/** Returns the response body of `GET path`, or undefined until it has loaded. */
export function useServerData(path, queryOptions) {
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await devClient.get(path)).data,
    ...queryOptions,
  }).data;
}
