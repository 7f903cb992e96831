import axios, { AxiosError } from 'axios';

const deliver = axios.getAdapter('http');

const drop = (config) => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

const answer = (status, headers, data) => async (config) => ({ status, headers: headers(), data, config });
const ours = () => ({ 'sanara-time': String(Date.now()) });

/** What can happen to any request, each as an axios adapter. */
export const NETWORKS = {
  up: deliver,
  down: drop,
  replyLost: (config) => deliver(config).then(() => drop(config)),
  repeated: (config) => deliver(config).then(() => deliver(config)),
  captivePortal: answer(200, () => ({}), '<html>Buy a pass</html>'),
  proxyError: answer(404, () => ({}), 'No such site'),
  serverError: answer(500, ours, { code: 'server_error' }),
  busy: answer(429, ours, { code: 'too_many_requests' }),
};

/** What can happen to a write alone. */
export const WRITE_FAULTS = {
  appliedThenError: (config) => deliver(config).then(() => NETWORKS.serverError(config)),
  diskFull: answer(507, ours, { code: 'disk_full' }),
};
