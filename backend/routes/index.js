import { Router } from 'express';
import { guardsFor } from '../middleware/access.js';
import accountRoutes from './accountRoutes.js';
import backupRoutes from './backupRoutes.js';
import certificateRoutes from './certificateRoutes.js';
import courseRoutes from './courseRoutes.js';
import documentRoutes from './documentRoutes.js';
import duplicateRoutes from './duplicateRoutes.js';
import exportRoutes from './exportRoutes.js';
import historyRoutes from './historyRoutes.js';
import importRoutes from './importRoutes.js';
import referenceRoutes from './referenceRoutes.js';
import reportRoutes from './reportRoutes.js';
import siteRoutes from './siteRoutes.js';
import studentRoutes from './studentRoutes.js';
import teacherRoutes from './teacherRoutes.js';

// They are tried in turn, so the busiest come early. Fixed paths such as /students/export.xlsx come before /students/:id.
export const ROUTES = [
  ...siteRoutes,
  ...exportRoutes,
  ...duplicateRoutes,
  ...studentRoutes,
  ...accountRoutes,
  ...importRoutes,
  ...documentRoutes,
  ...certificateRoutes,
  ...reportRoutes,
  ...historyRoutes,
  ...backupRoutes,
  ...referenceRoutes,
  ...teacherRoutes,
  ...courseRoutes,
];

export const apiRouter = () => {
  const router = Router();
  for (const route of ROUTES) router[route.method](route.path, ...guardsFor(route), ...route.handlers);
  return router;
};
