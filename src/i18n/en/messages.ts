import { common } from './common';
import { errors } from './errors';
import { masters } from './masters';
import { shell } from './shell';

export const en = {
  common,
  errors,
  masters,
  shell,
};
