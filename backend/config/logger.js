import winston from 'winston';

const { combine, json, timestamp } = winston.format;

export const createLogger = (level = 'info') =>
  winston.createLogger({ level, format: combine(timestamp(), json()), transports: [new winston.transports.Console()] });

/** An error without its message, since database and mail errors quote the values involved. */
export const describeForLog = (error) => ({
  error: error.name,
  code: error.code,
  frames: error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line))
    .map((line) => line.trim()),
});

/** Logs each call of the API by its route's pattern, since an address can hold a name, a national ID or a code. */
export const requestLogger = (log) => (req, res) => {
  if (!log.isLevelEnabled('http') || !req.url.startsWith('/api/')) return;
  const started = performance.now();
  res.once('close', () =>
    log.http('request', {
      method: req.method,
      route: req.route?.path,
      status: res.writableFinished ? res.statusCode : 'interrupted',
      ms: Math.round(performance.now() - started),
    }),
  );
};
