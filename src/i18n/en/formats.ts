export const formats = {
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  thousand: 'K',
  lakh: 'L',
  crore: 'Cr',
  million: 'M',
  billion: 'B',
} as const;
