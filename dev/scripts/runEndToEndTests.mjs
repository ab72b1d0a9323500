import { runCommand } from './lib/command.mjs';
import { runPlaywright } from './lib/playwright.mjs';

runCommand(() => runPlaywright('e2e', process.argv.slice(2)));
