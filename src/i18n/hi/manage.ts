import type { manage as english } from '../en/manage';
import type { Translation } from '../translation';

export const manage: Translation<typeof english> = {
  title: 'मैनेज करें',
  tools: 'डेटा और सेटिंग',
};
