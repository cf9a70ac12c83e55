export const settings = {
  title: 'Settings',
  summary: 'Farm, lock, language and theme',
  sections: { farm: 'Your farm', lock: 'Lock', display: 'Display' },
  organisation: { title: 'Farm details', address: 'Address' },
  currencyChange: {
    title: 'Change the currency to {{newCode}}?',
    message: 'No amount is converted. An amount of 100 {{oldCode}} will read 100 {{newCode}}.',
  },
  defaultAccount: 'Default account',
  overtime: {
    title: 'Overtime rules',
    summary: '{{hours}}-hour day, {{multiplier}}× pay',
    explanation:
      'These suggest the overtime rate when you enter a worker’s wage. Rates that you have already saved do not change.',
    workingDay: 'Working day',
    hours: '{{hours}} hours',
    multiplier: 'Overtime multiplier',
    multiplierHint: '2 means that an overtime hour pays twice a normal hour.',
    example:
      'A daily wage of {{dailyWage, shortMoney}} gives {{rate, shortMoney}} for each hour of overtime.',
  },
  lockTimeout: {
    title: 'Lock after leaving the app',
    option_one: '1 minute',
    option_other: '{{count}} minutes',
  },
  pin: {
    title: 'App PIN',
    isSet: 'On. Tap to change it.',
    isNotSet: 'Off. Tap to set one.',
    remove: 'Remove the PIN',
    removeHint: 'Use only the phone’s lock.',
    saved: 'PIN saved',
    removed: 'PIN removed',
  },
  language: 'Language',
  theme: { title: 'Theme', system: 'Same as the phone', light: 'Light', dark: 'Dark' },
  privacy: 'Your books stay on this phone. Nothing leaves it unless you export it.',
  version: 'Version {{version}}',
} as const;
