import { createIntake, type Intake } from '../sitting/attempts/intake';
import type { Clock } from './clock';
import type { Config } from './config';
import { openStore, type Store } from './db/store';
import { createAccess, type Access } from '../people/access';

export interface Services {
  config: Config;
  clock: Clock;
  store: Store;
  access: Access;
  intake: Intake;
  /** The build's output: the web app in `app/` and the student page in `sit/`. */
  distDir: string;
}

export async function openServices(config: Config, clock: Clock, distDir: string): Promise<Services> {
  const store = await openStore(config, clock);
  return { config, clock, store, access: createAccess(store.db), intake: createIntake(store), distDir };
}
