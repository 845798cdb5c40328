import { program } from 'commander';
import { version } from '../../package.json';
import { serve } from './cli/serve';
import { loadConfig, StartupError } from './config';

program.name('test-tracker').version(version).description('Selective School Test Tracker');

program
  .command('serve')
  .description('run the server; settings come from the environment')
  .action(async () => void (await serve(loadConfig(process.env))));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  program.error(error.message);
}
