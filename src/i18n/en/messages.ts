import { common } from './common';
import { errors } from './errors';
import { firstRun } from './first-run';
import { manage } from './manage';
import { masters } from './masters';
import { shell } from './shell';
import { lock } from './lock';

export const en = {
  common,
  errors,
  firstRun,
  manage,
  masters,
  shell,
  lock,
};
