/** The tables whose rows have a userId. Inspections come before the standards that they refer to. */
export const USER_TABLES = [
  'inspections',
  'savedColors',
  'scans',
  'ownLibraries',
  'ownLibraryPages',
  'jobs',
  'settings'
];

/** Those of them that hold what a user made. */
export const RECORD_TABLES = USER_TABLES.filter((table) => !['jobs', 'settings'].includes(table));

export const PHOTO_TABLES = ['scans', 'savedColors'];

/** The tables that belong to the phone, each before any that it refers to. */
export const PHONE_TABLES = ['libraryPages', 'libraries', 'instruments'];
