import 'i18next';

import type { en } from './en/messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    interpolationFormatTypeMap: {
      money: number;
      shortMoney: number;
      date: string;
      shortDate: string;
      month: string;
      monthName: string;
    };
  }
}
