import { version } from '../../package.json';
import { createHttpClient } from '../offline/link/httpClient.js';

const observers = new Set();

/** Addresses are relative to /api. */
export const api = createHttpClient({
  headers: { 'Sanara-App': version },
  onReply: (response) => observers.forEach((observer) => observer.onReply?.(response)),
  onFailure: (refusal, config) => observers.forEach((observer) => observer.onFailure?.(refusal, config)),
});

export const observeApi = (observer) => observers.add(observer);

export const pointApiAt = (serverAddress, token) => {
  api.defaults.baseURL = `${serverAddress}/api`;
  api.defaults.headers.common.Authorization = token ? `Bearer ${token}` : undefined;
};

/** A route's address for another program. In a browser the API's own is relative to the page. */
export const wholeAddressOf = (url, params) => new URL(api.getUri({ url, params }), globalThis.location?.href).href;
