/** Gives `send(config)` for writes that are not queued. Repeating one that got no answer repeats its key too. */
export const createSender = (request, newId) => {
  let unanswered = null;

  return async (config) => {
    const { method, url, params, data } = config;
    const signature = data instanceof FormData ? newId() : JSON.stringify([method, url, params, data]);
    const key = unanswered?.signature === signature ? unanswered.key : newId();
    unanswered = null;
    try {
      return (await request({ ...config, headers: { 'Idempotency-Key': key, ...config.headers } })).data;
    } catch (refusal) {
      if (refusal.status === 0 || refusal.status >= 500) unanswered = { signature, key };
      throw refusal;
    }
  };
};
