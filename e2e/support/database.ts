import { writeFileSync } from 'node:fs';

import { test } from '@playwright/test';
import Sqlite from 'better-sqlite3';

/** expo-sqlite keeps each file in the browser's private file system, after a header with its name. */
const HEADER_BYTES = 4096;

function withDatabaseFile(page, replacement = null) {
  return page.evaluate(
    async ([headerBytes, bytes]) => {
      const root = await navigator.storage.getDirectory();
      for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
        const file = await handle.getFile();
        if (!(await file.slice(0, 512).text()).includes('scroll-limit.db\0')) continue;
        if (bytes) {
          const writer = await handle.createWritable({ keepExistingData: true });
          await writer.write({
            type: 'write',
            position: headerBytes + bytes.at,
            data: new Uint8Array(bytes.data),
          });
          return writer.close();
        }
        return [...new Uint8Array(await file.slice(headerBytes).arrayBuffer())];
      }
    },
    [HEADER_BYTES, replacement],
  );
}

/** Queries a copy of what the app has really stored. Poll it: a write may be under way. */
export async function stored(page, sql) {
  const copy = test.info().outputPath('copy.db');
  try {
    writeFileSync(copy, Buffer.from(await withDatabaseFile(page)));
    const db = new Sqlite(copy);
    const rows = db.prepare(sql).all();
    db.close();
    return rows;
  } catch (error) {
    return error.message;
  }
}

/** Closes the app, and overwrites bytes of its database. */
export async function overwriteDatabase(page, at, data) {
  await page.goto('/metadata.json');
  await test.expect(() => withDatabaseFile(page, { at, data })).toPass();
}
