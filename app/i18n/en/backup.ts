import type { Translation } from '../translationTypes';
import type { backup as source } from '../tr/backup';

export const backup: Translation<typeof source> = {
  title: 'Backup',
  export: {
    action: 'Export a backup',
    never: 'No backup yet',
    lastExported: 'Last exported: %{date}',
    fileName: 'Arife-backup-%{date}.json',
    failed: 'The file could not be shared. Free up space on your phone and try again.',
  },
  import: {
    action: 'Restore from a backup',
    subtitle: 'Choose an Arife backup file',
    title: 'Restore this backup?',
    message: {
      empty: 'Your profile, your settings and the records below are loaded onto this phone.',
      existing:
        'The backup replaces the profile, settings and records on this phone. They are not merged.',
      unreadable:
        'The data on this phone that could not be opened is deleted for good and replaced by the backup. You cannot undo this.',
    },
    confirm: {
      empty: 'Restore',
      existing: 'Replace my data',
      unreadable: 'Delete and restore',
    },
    exportedAt: 'Backup date',
    fullName: 'Full name',
    countLegend: 'Counts: on this phone → in the backup',
    calendarEvents:
      'Events that you saved stay in your calendar as they are; delete any that you no longer need there.',
    done: 'Backup restored.',
    undone: 'Restore undone.',
  },
  lists: {
    leaveRecords: 'Leave records',
    salaryEntries: 'Salary entries',
    paymentReminders: 'Payment reminders',
    markedDates: 'Company days off and blocked dates',
  },
  refusal: {
    title: 'The backup could not be opened',
    unchanged: 'Nothing on your phone has changed.',
    chooseAnother: 'Choose another file',
    unreadable: 'The file could not be read. If it is in the cloud, download it first.',
    fileTooLarge: 'The file is too large. A backup is %{count} MB at most.',
    notUtf8: 'This file is not UTF-8 text. If you edited the backup, save it again as UTF-8.',
    notJson: 'This is not a JSON file. Choose the file whose name starts with “Arife-backup”.',
    truncated: 'The file is cut short or damaged. Download it again, or export a new backup.',
    otherApp: 'This file is not from Arife. Choose the one whose name starts with “Arife-backup”.',
    newerVersion: 'This backup is from a newer version of Arife. Update the app first.',
    unknownVersion: 'The backup’s version number is missing or unknown.',
    dataTooLarge: 'The backup holds more data than the app can store on a phone.',
    overLimit: '%{list}: the backup has more than the limit of %{count}.',
    duplicateId: '%{list}: record %{number} has the same identifier as an earlier one.',
    invalidRecord: '%{list}: record %{number} is invalid.',
    invalidRecordField: '%{list}: the “%{field}” field of record %{number} is missing or invalid.',
    invalidField: 'The backup’s “%{field}” field is missing or invalid.',
  },
  deletion: {
    action: 'Delete all my data',
    subtitle: 'Profile, records and reminders',
    title: 'Delete all your data?',
    message:
      'Your profile, settings, leave and salary records and payment reminders are deleted from this phone. You cannot undo this.',
    notifications: 'Pending notifications are cancelled.',
    calendar: 'Events that you saved stay in your calendar; delete them in your calendar app.',
    premium: 'Your Premium purchase stays. A subscription is not cancelled.',
    exportFirst: 'Export a backup first',
    confirm: 'Delete for good',
    done: 'All your data is deleted.',
  },
  recovery: {
    readRejected: {
      title: 'Your data cannot be reached',
      message:
        'Your phone’s storage did not respond. Nothing has been deleted. Try again, and restart your phone if that does not help.',
    },
    corrupt: {
      title: 'Your data could not be opened',
      message:
        'The saved data is damaged. Nothing has been deleted. You can export a copy of it, then restore your latest backup.',
    },
    newerVersion: {
      title: 'Arife needs an update',
      message:
        'A newer version saved your data. Nothing has been deleted. Update the app and it all opens again.',
    },
    retryFailed: 'The data still could not be opened.',
    otherOptions: 'Other options',
    exportRaw: 'Export the raw data',
    exportRawSubtitle: 'An exact copy of what is saved',
    rawFileName: 'Arife-raw-data-%{date}.json',
  },
  freshStart: {
    action: 'Start afresh',
    subtitle: 'Deletes the data that cannot be opened',
    title: 'Start afresh?',
    message:
      'The data that could not be opened is deleted from this phone for good. You cannot undo this.',
    confirm: 'Delete and start again',
  },
  privacy: {
    title: 'Privacy',
    headline: 'Your data stays on your phone',
    summary: 'Arife has no server. We cannot see your salary, leave or payments.',
    promises: {
      account: 'No account',
      ads: 'No ads',
      tracking: 'No tracking',
    },
    groups: {
      phone: 'On your phone',
      network: 'When does it go online?',
      permissions: 'Access that it asks for',
    },
    storage: {
      title: 'Everything you enter',
      message:
        'Your profile and records are kept in the app’s own storage. You are never asked for a card number, bank name or limit.',
    },
    cloud: {
      title: 'No copy in the cloud',
      message:
        'Your data is left out of your phone’s cloud backup, and removing the app deletes it. Export a backup in Settings before you change phones.',
    },
    files: {
      title: 'Files that you share',
      message:
        'Backups, letters and images go only where you send them. A backup is not encrypted, so keep it somewhere you trust. Temporary copies over a day old are deleted when the app next starts.',
    },
    rates: {
      title: 'Currency and gold rates',
      message:
        'Rates are downloaded from the central bank (tcmb.gov.tr). Your name and amounts are never sent. The bank sees your IP address and which day’s rates are requested; the payday summary’s requests name the dates of your last two paydays.',
    },
    billing: {
      title: 'Premium',
      message:
        'The app contacts your app store for prices, purchases and your subscription status. Your payment details never reach Arife.',
    },
    calendar: {
      title: 'Calendar',
      message:
        'Arife adds events only when you ask, and updates or deletes only its own. If your calendar syncs with an account, these events sync too.',
    },
    notifications: {
      title: 'Notifications',
      message:
        'Reminders are scheduled on your phone. A notification shows the name that you gave the payment, never its amount.',
    },
  },
  about: {
    title: 'About',
    version: 'Version %{version}',
    story:
      'An “arife” is the half day before a holiday. This app turns those half days into long breaks, and keeps your leave, salary and payments in one place.',
    sources: 'Reference data',
    sourcesSubtitle: 'Holidays, minimum wage, tax, inflation and rates',
    privacySubtitle: 'No account, ads or tracking',
    disclaimerTitle: 'Calculations are for information only',
    disclaimer:
      'They are not legal or financial advice, and your contract or payslip can give a different result. Arife is not affiliated with any public body.',
    credits: 'Typeface: Inter (OFL) · Icons: Ionicons (MIT)',
  },
};
