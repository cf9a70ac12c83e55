export const exportMessages = {
  title: 'Export',
  transactions: {
    title: 'All transactions',
    subtitle: 'CSV for a spreadsheet. To export only some, filter History.',
  },
  configuration: {
    title: 'Configuration',
    subtitle: 'Accounts, categories, people and wages, to set up a new phone',
  },
  writing: 'Preparing the file',
  empty: 'There are no transactions to export.',
  share: 'Share',
  shareAgain: 'Share again',
  rowCount_one: '{{count, number}} transaction',
  rowCount_other: '{{count, number}} transactions',
  parts: {
    title: 'Export transactions',
    oneFile: 'One file, for a spreadsheet',
    heading: 'In parts, for importing',
    explanation: 'This app imports up to {{maxRowCount, number}} rows and {{megabytes}} MB from one file.',
    part: 'Part {{number}} of {{total}}',
  },
} as const;
