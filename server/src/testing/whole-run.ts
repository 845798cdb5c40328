import { randomUUID } from 'node:crypto';
import { dropDatabasesOfRun } from './database';

/** Workers keep their databases from file to file and are not told when the run ends, so those are dropped from here. */
export default function setUp() {
  process.env.TEST_RUN = randomUUID().slice(0, 8);
  return () => dropDatabasesOfRun(process.env.TEST_DATABASE_URL);
}
