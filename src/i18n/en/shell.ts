export const shell = {
  tabs: { index: 'Home', history: 'History', add: 'Add', labour: 'Labour', reports: 'Reports' },
  cannotOpen: {
    title: 'Could not open your books',
    message:
      'Nothing has been deleted. Free some space on the phone or restart it, then try again. Do not uninstall the app or clear its data: that would erase your books.',
  },
  databaseTooNew: {
    title: 'Update the app to open your books',
    message:
      'They were saved by a newer version of the app, and nothing has been changed. Install the latest version over this one. Do not uninstall the app: that would erase your books.',
  },
  unexpected: {
    title: 'Something went wrong',
    message: 'Everything that you saved is safe. Try again, or restart the app.',
  },
} as const;
