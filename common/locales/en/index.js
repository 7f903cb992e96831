import shell from './shell.js';
import errors from './errors.js';
import access from './access.js';
import accounts from './accounts.js';
import certificates from './certificates.js';
import courses from './courses.js';
import coverage from './coverage.js';
import dashboard from './dashboard.js';
import dataKeys from './dataKeys.js';
import dataOut from './dataOut.js';
import documents from './documents.js';
import duplicates from './duplicates.js';
import fieldwork from './fieldwork.js';
import files from './files.js';
import forms from './forms.js';
import help from './help.js';
import helpSearch from './helpSearch.js';
import history from './history.js';
import imports from './imports.js';
import lock from './lock.js';
import operations from './operations.js';
import outcomes from './outcomes.js';
import pastYears from './pastYears.js';
import projects from './projects.js';
import proof from './proof.js';
import questions from './questions.js';
import reference from './reference.js';
import reports from './reports.js';
import students from './students.js';
import sync from './sync.js';
import teachers from './teachers.js';
import toDo from './toDo.js';

export default [
  shell,
  errors,
  access,
  accounts,
  certificates,
  courses,
  coverage,
  dashboard,
  dataKeys,
  dataOut,
  documents,
  duplicates,
  fieldwork,
  files,
  forms,
  help,
  helpSearch,
  history,
  imports,
  lock,
  operations,
  outcomes,
  pastYears,
  projects,
  proof,
  questions,
  reference,
  reports,
  students,
  sync,
  teachers,
  toDo,
];
