import winston from 'winston';

const { combine, json, timestamp } = winston.format;

export const createLogger = () =>
  winston.createLogger({ format: combine(timestamp(), json()), transports: [new winston.transports.Console()] });

/** An error without its message, since database and mail errors quote the values involved. */
export const describeForLog = (error) => ({
  error: error.name,
  code: error.code,
  frames: error.stack
    ?.split('\n')
    .filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line))
    .map((line) => line.trim()),
});
