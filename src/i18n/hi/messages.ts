import type { en } from '../en/messages';
import type { Translation } from '../translation';
import { common } from './common';
import { errors } from './errors';
import { masters } from './masters';
import { shell } from './shell';

export const hi: Translation<typeof en> = {
  common,
  errors,
  masters,
  shell,
};
