import { randomBytes } from 'node:crypto';
import mysql from 'mysql2/promise';
import { mysqlAccess } from '../../config/database.js';

export const MYSQL_SERVER = process.env.TEST_MYSQL_URL;

export const onServer = async (statement) => {
  const connection = await mysql.createConnection(mysqlAccess({ databaseUrl: MYSQL_SERVER }));
  await connection.query(statement);
  await connection.end();
};

/** An empty MySQL database under `npm run test:mysql`. Otherwise no address, which means SQLite. */
export const createTestDatabase = async () => {
  if (!MYSQL_SERVER) return { drop: async () => {} };
  const name = `sanara_test_${randomBytes(6).toString('hex')}`;
  await onServer(`create database ${name}`);
  return { databaseUrl: new URL(name, MYSQL_SERVER).href, drop: () => onServer(`drop database ${name}`) };
};
