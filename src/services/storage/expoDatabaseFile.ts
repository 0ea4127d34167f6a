import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from './Database';

const NAME = 'scroll-limit.db';

export const expoDatabaseFile: DatabaseFile = {
  open: () => openDatabaseAsync(NAME),
  remove: () => deleteDatabaseAsync(NAME),
};
