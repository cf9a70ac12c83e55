import { common } from './common';
import { errors } from './errors';
import { masters } from './masters';

export const en = {
  common,
  errors,
  masters,
};
