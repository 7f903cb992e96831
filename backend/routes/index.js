import { json, Router } from 'express';
import { guardsFor } from '../middleware/access.js';
import accountRoutes from './accountRoutes.js';
import backupRoutes from './backupRoutes.js';
import certificateRoutes from './certificateRoutes.js';
import dataRoutes from './dataRoutes.js';
import documentRoutes from './documentRoutes.js';
import duplicateRoutes from './duplicateRoutes.js';
import exportRoutes from './exportRoutes.js';
import historyRoutes from './historyRoutes.js';
import importRoutes from './importRoutes.js';
import registerRoutes from './registerRoutes.js';
import reportRoutes from './reportRoutes.js';
import siteRoutes from './siteRoutes.js';
import uploadRoutes from './uploadRoutes.js';

// They are tried in turn, so the busiest come early. Fixed paths such as /students/export.xlsx come before /students/:id.
export const ROUTES = [
  ...siteRoutes,
  ...exportRoutes,
  ...duplicateRoutes,
  ...registerRoutes,
  ...accountRoutes,
  ...importRoutes,
  ...uploadRoutes,
  ...documentRoutes,
  ...certificateRoutes,
  ...reportRoutes,
  ...dataRoutes,
  ...historyRoutes,
  ...backupRoutes,
];

const defaultBody = (req, _res, next) => {
  req.body ??= {};
  next();
};

// The limit is on the body once it is unzipped.
const bodyReadersFor = ({ bodyLimit = '1mb' }) => [json({ limit: bodyLimit }), defaultBody];

export const apiRouter = () => {
  const router = Router();
  for (const route of ROUTES)
    router[route.method](route.path, ...guardsFor(route), ...bodyReadersFor(route), ...route.handlers);
  return router;
};
