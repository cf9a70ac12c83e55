import { attendance } from './attendance';
import { common } from './common';
import { errors } from './errors';
import { extraPay } from './extra-pay';
import { firstRun } from './first-run';
import { labour } from './labour';
import { manage } from './manage';
import { masters } from './masters';
import { shell } from './shell';
import { lock } from './lock';
import { wages } from './wages';
import { workers } from './workers';

export const en = {
  attendance,
  common,
  errors,
  extraPay,
  firstRun,
  labour,
  manage,
  masters,
  shell,
  lock,
  wages,
  workers,
};
