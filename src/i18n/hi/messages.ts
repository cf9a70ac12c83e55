import type { en } from '../en/messages';
import type { Translation } from '../translation';
import { advances } from './advances';
import { attendance } from './attendance';
import { backup, restore } from './backup';
import { common } from './common';
import { dashboard } from './dashboard';
import { duplicates } from './duplicates';
import { errors } from './errors';
import { exportMessages } from './export';
import { extraPay } from './extra-pay';
import { firstRun } from './first-run';
import { history } from './history';
import { importMessages } from './import';
import { labour } from './labour';
import { lock } from './lock';
import { manage } from './manage';
import { masters } from './masters';
import { payroll } from './payroll';
import { reconciliation } from './reconciliation';
import { reports } from './reports';
import { settings } from './settings';
import { shell } from './shell';
import { statement } from './statement';
import { transactions } from './transactions';
import { wages } from './wages';
import { workers } from './workers';

export const hi: Translation<typeof en> = {
  advances,
  attendance,
  backup,
  common,
  dashboard,
  duplicates,
  errors,
  export: exportMessages,
  extraPay,
  firstRun,
  history,
  import: importMessages,
  labour,
  lock,
  manage,
  masters,
  payroll,
  reconciliation,
  reports,
  restore,
  settings,
  shell,
  statement,
  transactions,
  wages,
  workers,
};
