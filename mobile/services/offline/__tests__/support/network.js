import { gunzipSync, gzipSync } from 'node:zlib';
import axios, { AxiosError } from 'axios';

const deliver = axios.getAdapter('http');

const drop = (config) => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

const answer = (status, headers, data) => async (config) => ({ status, headers: headers(), data, config });
const ours = () => ({ 'sanara-time': String(Date.now()) });

export const writesIn = ({ url, data }) => (url === '/writes' ? JSON.parse(gunzipSync(data)).writes : []);

/** Delivers only the first `count` writes of a batch. */
const deliverFirst = (config, count) =>
  deliver({ ...config, data: gzipSync(JSON.stringify({ writes: writesIn(config).slice(0, count) })) });

/** An adapter for a server that fails on the write with this key, which ends its batch. */
export const failingOn =
  (key, { isApplied }) =>
  async (config) => {
    const index = writesIn(config).findIndex((write) => write.key === key);
    if (index < 0) return deliver(config);
    const reply = await deliverFirst(config, index + Number(isApplied));
    const results = JSON.parse(reply.data).results?.slice(0, index);
    if (!results || results.at(-1)?.status >= 500) return reply;
    return { ...reply, data: { results: [...results, { key, status: 500, body: { code: 'server_error' } }] } };
  };

const cutBatch = async (config) => {
  const { length } = writesIn(config);
  return length > 0 ? deliverFirst(config, Math.ceil(length / 2)).then(() => drop(config)) : deliver(config);
};

/** The server gets half of the body, and nobody hears what it makes of that. */
const cutRequest = async (config) => {
  if (writesIn(config).length > 0)
    await deliver({ ...config, data: config.data.slice(0, config.data.byteLength >> 1) });
  return drop(config);
};

/** An adapter whose request is stuck in the link until after its sender gives up. It adds to `stuck` what frees it. */
export const stuckIn = (stuck) => (config) => {
  stuck.push(() => deliver(config));
  return drop(config);
};

/** What can happen to any request, each as an axios adapter. */
export const NETWORKS = {
  up: deliver,
  down: drop,
  replyLost: (config) => deliver(config).then(() => drop(config)),
  repeated: (config) => deliver(config).then(() => deliver(config)),
  cutBatch,
  cutRequest,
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
