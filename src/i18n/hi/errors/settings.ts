import type { SettingsErrorCode } from '@/core/common/error-codes';

export const settingsErrors: Record<SettingsErrorCode, string> = {
  alreadySetUp: 'इस फ़ोन पर सेटअप पहले ही हो चुका है।',
  accountRequired: 'कम से कम एक खाता जोड़ें।',
  currencyDecimalsDiffer: 'रकमें पहले से दर्ज हैं, इसलिए उतने ही दशमलव अंकों वाली मुद्रा चुनें।',
};
