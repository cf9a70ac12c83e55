import type { formats as english } from '../en/formats';
import type { Translation } from '../translation';

export const formats: Translation<typeof english> = {
  today: 'आज',
  yesterday: 'बीता कल',
  tomorrow: 'आने वाला कल',
  thousand: ' हज़ार',
  lakh: ' लाख',
  crore: ' करोड़',
  million: 'M',
  billion: 'B',
};
