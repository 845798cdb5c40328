import { program } from 'commander';
import { version } from '../../package.json';
import { backUp } from './backup/back-up';
import { restore } from './backup/restore';
import { courseKeyFile, lacksCourseKey, loadConfig, loadStorage, StartupError } from './platform/config';
import { giveWay } from './platform/give-way';

program.name('test-tracker').version(version).description('Selective School Test Tracker');

// The server's libraries take a second to load, which the other commands need not wait for.
program
  .command('serve')
  .description('run the server; settings come from the environment')
  .action(async () => {
    const isKeyNew = lacksCourseKey(process.env);
    const config = loadConfig(process.env);
    if (isKeyNew) console.log(`Made a new course key, in ${courseKeyFile(config.dataDir)}. No earlier key works here.`);
    await (await import('./cli/serve')).serve(config);
  });

program
  .command('demo')
  .description('run a sample college, made afresh in ./demo-data; takes only HOST and PORT from the environment')
  .action(async () => (await import('./cli/demo')).demo(process.env));

program
  .command('backup <file>')
  .description('save the whole database to a new file; the server may be running')
  .action(async (file: string) => {
    giveWay();
    console.log(`Saved ${await backUp(loadStorage(process.env), file)} rows to ${file}`);
    console.log('The course key is not in it. Keep a copy of the key too.');
  });

program
  .command('restore <file>')
  .description('load a backup into an empty SQLite or PostgreSQL database')
  .action(async (file: string) => {
    const storage = loadStorage(process.env);
    console.log(`Restored ${await restore(storage, file)} rows`);
    if (process.env.COURSE_KEY) return;
    const keyFile = courseKeyFile(storage.dataDir);
    const outcome = lacksCourseKey(process.env)
      ? 'the next start makes a new one'
      : 'the one that is there now applies';
    console.log(
      `A backup holds no course key. To keep the old key, copy it to ${keyFile} or set COURSE_KEY; otherwise ${outcome}.`,
    );
  });

// Whatever this program writes holds children's records, and is for its own user alone.
process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  program.error(error.message);
}
