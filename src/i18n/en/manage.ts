export const manage = {
  title: 'Manage',
  tools: 'Data and settings',
} as const;
