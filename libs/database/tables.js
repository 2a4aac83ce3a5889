/** The tables whose rows have a userId, each before any that it refers to. */
export const USER_TABLES = ['inspections', 'savedColors', 'scans', 'jobs', 'settings'];

/** Those of them that hold what a user made. */
export const RECORD_TABLES = USER_TABLES.filter((table) => !['jobs', 'settings'].includes(table));

/** The tables that belong to the phone, each before any that it refers to. */
export const PHONE_TABLES = ['libraryPages', 'libraries', 'instruments'];
