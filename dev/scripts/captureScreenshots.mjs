import { runCommand } from './lib/command.mjs';
import { runPlaywright } from './lib/playwright.mjs';

runCommand(() => runPlaywright('screenshots', process.argv.slice(2)));
