const route =
  (method) =>
  (path, access, ...handlers) => ({ method, path, access, handlers });

// Each takes the path, who may call it (see middleware/access.js), and the handlers.
export const get = route('get');
export const post = route('post');
export const put = route('put');
export const del = route('delete');
