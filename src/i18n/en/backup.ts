export const backup = {
  title: 'Export and backup',
  manageSubtitle: 'Save a copy, or restore one',
  explanation:
    'This phone holds the only copy of your books. Keep a backup off this phone, somewhere private: anyone with the file can read it.',
  backUp: 'Back up',
  backUpNow: 'Back up now',
  writing: 'Preparing the backup',
  recorded: 'Your books are backed up',
  age: {
    never: 'No backup yet',
    today: 'Last backup was today',
    days_one: 'Last backup was yesterday',
    days_other: 'Last backup was {{count}} days ago',
    future: 'The last backup has a wrong date',
    unknown: 'Could not check the last backup',
  },
  question: {
    title: 'Was the backup saved?',
    message: 'Say yes only if the file is now somewhere other than this phone, such as Drive or email.',
    confirm: 'Yes, it is saved',
  },
  paydayOffer: 'Payday is not backed up',
  restoreSection: 'Restore',
  restoreSubtitle: 'Replace everything on this phone with a backup file',
  undoSubtitle: 'Go back to the books as they were before {{time}}',
} as const;

export const restore = {
  backup: {
    title: 'Restore a backup',
    heading: 'Choose your backup file',
    message:
      'Its name starts with “farm-backup”. You will see what is in it before anything on this phone changes.',
    choose: 'Choose a file',
    column: 'Backup',
    submit: 'Restore this backup',
    done: 'Backup restored',
  },
  undo: {
    title: 'Undo restore',
    heading: 'Go back to the earlier books',
    message:
      'The app kept the books that the last restore replaced. You will see what is in them before anything changes.',
    choose: 'Compare with this phone',
    column: 'Earlier',
    submit: 'Bring these books back',
    done: 'The earlier books are back',
  },
  configuration: {
    title: 'Load configuration',
    heading: 'Set up from another phone',
    message:
      'A configuration file has the farm’s details, accounts, categories, people and wages, but no transactions. Its name starts with “farm-configuration”.',
    choose: 'Choose a file',
    column: 'In the file',
    consequence:
      'Each account starts at the opening balance and date in the file. Check them under Manage afterwards.',
    submit: 'Set up this phone',
    done: 'Configuration loaded',
  },
  recordsColumn: 'Records',
  phoneColumn: 'This phone',
  tables: {
    transactions: 'Transactions',
    attendance: 'Attendance',
    payrollRuns: 'Payrolls',
    people: 'People',
    accounts: 'Accounts',
    categories: 'Categories',
    zones: 'Zones',
    costCentres: 'Cost centres',
    assets: 'Assets',
  },
  otherBooks: 'These are different books from the ones on this phone, “{{name}}”.',
  newerChanges: 'This phone has newer changes, up to {{time}}. They will be replaced.',
  consequence:
    'Everything on this phone is replaced. “Undo restore” can bring it back until the next restore. Your PIN stays the same.',
  wordLabel: 'Type {{word}} to confirm',
  wordError: 'Type the word {{word}} to continue.',
  checking: 'Checking the records',
  checkingMessage: 'Nothing on this phone changes yet.',
  progress: 'Progress',
  restoring: 'Restoring',
  keepOpen: 'Keep the app open. If it closes before the end, nothing is changed.',
  failed: 'Nothing was changed',
  chooseAnother: 'Choose another file',
  startRecovery: 'Set aside and restore',
  recoveryNotice:
    'The books that cannot be opened are not deleted, but after a restore the app uses only the backup. Restart the phone and try again first.',
} as const;
