import { advances } from './advances';
import { attendance } from './attendance';
import { backup, restore } from './backup';
import { common } from './common';
import { dashboard } from './dashboard';
import { duplicates } from './duplicates';
import { errors } from './errors';
import { exportMessages } from './export';
import { extraPay } from './extra-pay';
import { importMessages } from './import';
import { firstRun } from './first-run';
import { labour } from './labour';
import { manage } from './manage';
import { history } from './history';
import { masters } from './masters';
import { payroll } from './payroll';
import { reports } from './reports';
import { reconciliation } from './reconciliation';
import { statement } from './statement';
import { shell } from './shell';
import { lock } from './lock';
import { wages } from './wages';
import { workers } from './workers';
import { transactions } from './transactions';
import { settings } from './settings';

export const en = {
  advances,
  attendance,
  backup,
  restore,
  common,
  dashboard,
  duplicates,
  errors,
  export: exportMessages,
  extraPay,
  import: importMessages,
  firstRun,
  labour,
  manage,
  history,
  masters,
  payroll,
  reports,
  reconciliation,
  statement,
  shell,
  lock,
  wages,
  workers,
  transactions,
  settings,
};
