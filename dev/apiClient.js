import supertest from 'supertest';

/** Calls the API at `url` as the holder of `token`, or as nobody. Each method gives a supertest request. */
export const apiClient = (url, token) => {
  const call = (method, path) =>
    supertest(url)
      [method](`/api${path}`)
      .set(token ? { Authorization: `Bearer ${token}` } : {});
  return {
    get: (path, query = {}) => call('get', path).query(query),
    delete: (path, query = {}) => call('delete', path).query(query),
    post: (path, body) => call('post', path).send(body),
    put: (path, body) => call('put', path).send(body),
  };
};

/** The body of a request that must succeed. */
export const bodyOf = async (request) => {
  const { ok, status, body } = await request;
  if (!ok) throw new Error(`${request.method} ${request.url} answered ${status}: ${JSON.stringify(body)}`);
  return body;
};
