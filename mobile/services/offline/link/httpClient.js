import axios from 'axios';
import { gzipSync, strToU8 } from 'fflate';
import { Refusal } from '../../../../common/rules/refusal.js';

const PATIENCE = 30_000;
// Bytes count as sent once the system has taken them, and its buffers then drain unseen.
const MOST_BUFFERED = 256_000;
const SLOWEST_BYTES_PER_MS = 2;

/** With `gzip: true`, a JSON body leaves compressed. */
const compress = (config) => {
  if (!config.gzip) return config;
  // Android drops Content-Encoding from a body of bytes, so the server also takes it from a header of our own.
  config.headers.set({ 'Content-Type': 'application/json', 'Content-Encoding': 'gzip', 'Sanara-Encoding': 'gzip' });
  return Object.assign(config, { data: gzipSync(strToU8(JSON.stringify(config.data))).slice().buffer });
};

/** Makes `timeout` count from the last byte moved, so that a slow link can finish a large transfer. */
const watchProgress = (config) => {
  const { timeout, signal, onUploadProgress, onDownloadProgress } = config;
  const controller = new AbortController();
  let timer;
  let state = 'waiting';
  const giveUp = () => {
    state = 'stalled';
    controller.abort();
  };
  const restart = (listener) => (progress) => {
    const draining = progress?.upload ? Math.min(progress.loaded, MOST_BUFFERED) / SLOWEST_BYTES_PER_MS : 0;
    clearTimeout(timer);
    if (timeout && state === 'waiting') timer = setTimeout(giveUp, Math.max(timeout, draining));
    listener?.(progress);
  };
  const endWatch = () => {
    const hasStalled = state === 'stalled';
    state = 'ended';
    clearTimeout(timer);
    return hasStalled;
  };

  restart()();
  if (signal?.aborted) controller.abort();
  signal?.addEventListener('abort', () => controller.abort());
  return Object.assign(config, {
    timeout: 0,
    signal: controller.signal,
    onUploadProgress: restart(onUploadProgress),
    onDownloadProgress: restart(onDownloadProgress),
    endWatch,
    startedAt: performance.now(),
  });
};

/** The number of the write that a reply answers, if the server ran or remembered one. */
export const stampOf = ({ headers }) => Number(headers['sanara-stamp']) || undefined;

// A captive portal or a proxy can answer with any status, but not with the server's time.
const isOurs = (response) => Boolean(response?.headers['sanara-time']);

// The refusal of a download arrives as bytes.
const bodyOf = async ({ data }) => (data?.code ? data : new Response(data).json());

/**
 * An axios instance that rejects only with a `Refusal`, whose status is 0 when Sanara did not answer.
 * `onReply(response)` hears of every answer from Sanara, with the ms `elapsed`,
 * and `onFailure(refusal, config)` of every rejection.
 */
export const createHttpClient = ({ onReply, onFailure, ...defaults }) => {
  const client = axios.create({ timeout: PATIENCE, validateStatus: null, ...defaults });

  const fail = (refusal, config) => {
    onFailure(refusal, config);
    throw refusal;
  };

  client.interceptors.request.use((config) => watchProgress(compress(config)));
  client.interceptors.response.use(
    async (response) => {
      response.config.endWatch();
      if (!isOurs(response)) fail(new Refusal(0, 'no_connection'), response.config);
      onReply({ ...response, elapsed: performance.now() - response.config.startedAt });
      if (response.status < 400) return response;
      const { code, message, fields, ...details } = await bodyOf(response);
      fail(new Refusal(response.status, code, { ...details, stamp: stampOf(response) }), response.config);
    },
    (error) => {
      if (!axios.isAxiosError(error)) throw error;
      const stalled = error.config?.endWatch();
      if (axios.isCancel(error) && !stalled) throw new Refusal(0, 'cancelled');
      fail(new Refusal(0, stalled ? 'timeout' : 'no_connection'), error.config);
    },
  );
  return client;
};
