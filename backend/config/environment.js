import path from 'node:path';
import envPaths from 'env-paths';

/** A fault that whoever runs the server can put right. Its message is one plain sentence, shown without a stack. */
export class OperatorError extends Error {}

export const readConfig = (env) => {
  const port = Number(env.PORT || 4000);
  if (!Number.isInteger(port) || port < 0 || port > 65535) {
    throw new OperatorError(`PORT must be a number from 0 to 65535, not "${env.PORT}".`);
  }
  if (env.DATABASE_URL && !(URL.canParse(env.DATABASE_URL) && /^(mysql|mariadb):\/\/.+\/.+/.test(env.DATABASE_URL))) {
    throw new OperatorError('DATABASE_URL must look like mysql://user:password@host:3306/database.');
  }
  return {
    port,
    host: env.HOST || '127.0.0.1',
    dataDir: path.resolve(env.SANARA_DATA || envPaths('sanara', { suffix: '' }).data),
    databaseUrl: env.DATABASE_URL || undefined,
  };
};
