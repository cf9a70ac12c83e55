export interface Organisation {
  id: string;
  name: string;
  address: string | null;
  phone: string | null;
  taxId: string | null;
  currencyCode: string;
  fyStartMonth: number;
  defaultAccountId: string | null;
  workingDayMinutes: number;
  /** 200 means that an overtime hour pays twice a regular hour. */
  overtimePercent: number;
  createdAt: string;
}

export interface SettingsTables {
  organisation: Organisation;
}
