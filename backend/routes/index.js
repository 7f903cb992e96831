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

// Fixed paths such as /students/export.xlsx come before /students/:id.
export const ROUTES = [
  ...siteRoutes,
  ...accountRoutes,
  ...exportRoutes,
  ...duplicateRoutes,
  ...importRoutes,
  ...documentRoutes,
  ...certificateRoutes,
  ...reportRoutes,
  ...historyRoutes,
  ...backupRoutes,
  ...referenceRoutes,
  ...studentRoutes,
  ...teacherRoutes,
  ...courseRoutes,
];

export const apiRouter = () => {
  const router = Router();
  for (const route of ROUTES) router[route.method](route.path, ...guardsFor(route), ...route.handlers);
  return router;
};
