import type { Clock } from './clock';
import type { Config } from './config';
import type { Store } from './db/store';

/** What every area is given. */
export interface Services {
  config: Config;
  clock: Clock;
  store: Store;
  /** The build's output: the web app in `app/` and the student page in `sit/`. */
  distDir: string;
}
