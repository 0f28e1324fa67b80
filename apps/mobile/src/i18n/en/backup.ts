export const backup = {
  title: 'Backup',
  lastBackup: 'Last backup',
  lastBackupOn: 'Last backup: {{date}}',
  noBackup: 'No backup yet',
  create: {
    message:
      'One file holds your diary, profile, meal plan and lists. Save it away from this phone, such as in your cloud drive.',
    action: 'Save a backup',
    failed:
      'The backup couldn’t be made. Check your phone has free space and try again, or contact support.',
    tooLarge:
      'Your records come to more than {{megabytes}} MB, the most a backup can hold. Export your diary to keep a copy, and contact support.',
  },
  privacy: {
    title: 'Keep the file private',
    message:
      'It has no password, so anyone who has it can read it. It is never sent to our server.',
  },
  restore: {
    title: 'Restore a backup',
    message: 'Bring your records back from a file. You’ll see what it holds first.',
    chooseFile: 'Choose a file',
    sheetTitle: 'In this backup',
    createdOn: 'Made on {{date}}',
    mergeRule: 'Only what is missing is added. Anything already on this phone stays as it is.',
    confirm: 'Restore',
    added_one: 'Backup restored: {{count, number}} record added',
    added_other: 'Backup restored: {{count, number}} records added',
    nothingAdded: 'This backup had nothing new to add',
  },
  contents: {
    profile: 'Profile',
    included: 'Included',
    glucose: 'Glucose readings',
    hba1c: 'HbA1c results',
    planEntries: 'Planned meals',
    favourites: 'Favourite recipes',
    shoppingItems: 'Shopping items',
    scans: 'Scanned products',
    meters: 'Meters',
  },
  fileErrors: {
    unreadable: {
      title: 'We couldn’t read that file',
      message: 'Check that it is a Steadyfork backup and has finished downloading.',
    },
    not_backup: {
      title: 'That isn’t a Steadyfork backup',
      message: 'Look for a file whose name starts with “steadyfork-backup”.',
    },
    damaged: {
      title: 'That backup is damaged',
      message: 'Nothing was changed. Download it again, or choose another backup.',
    },
    too_new: {
      title: 'That backup needs a newer app',
      message: 'Update Steadyfork, then choose the file again.',
    },
    too_large: {
      title: 'That file is too large',
      message: 'A Steadyfork backup is never more than {{megabytes}} MB. Choose another file.',
    },
  },
  offer: {
    title: 'Do you have a backup?',
    message:
      'Your diary is never sent to our server. If you saved a backup file, you can bring everything back now.',
    setUpAsNew: 'Set up as new',
  },
  backupFirst: {
    message: 'A backup is the only way to get your records back.',
    checkFile: 'Before you delete, check that the file has arrived where you saved it.',
    action: 'Save a backup first',
  },
  acknowledgement: 'I understand this can’t be undone',
  deleteLocal: {
    row: 'Delete local data',
    title: 'Delete local data?',
    message:
      'Your diary, profile, meal plan, lists, scans and paired meters will be removed from this phone. You keep your account.',
    confirm: 'Delete my data',
    done: 'Your data has been deleted from this phone',
    failed: 'Your records couldn’t be deleted. Please try again.',
  },
  deleteAccount: {
    row: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your email address and support messages will be removed from our server, and your diary and all your other records from this phone.',
    confirm: 'Delete my account',
    requestFailure: '{{reason}} Nothing was deleted from this phone.',
    localFailure:
      'Your account is deleted, but your records couldn’t be removed from this phone. Please try again.',
    doneTitle: 'Your account is deleted',
    doneMessage:
      'Your records are gone from this phone too. Any backup you saved is still yours, and a new account can restore it.',
  },
}
