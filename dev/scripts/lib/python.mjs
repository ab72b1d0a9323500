import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { CommandError } from './command.mjs';
import { SERVER_DIRECTORY } from './paths.mjs';
import { runProcess } from './processes.mjs';

export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

/** Matches a pinned requirement that has no environment marker, and captures its name. */
const REQUIREMENT_PATTERN = /^([\w.-]+)(?:\[.*\])?==[^;\s]+$/gm;

const VERSION_CHECK_SOURCE =
  'import sys; from importlib.metadata import version; [version(name) for name in sys.argv[1:]]';

/** Throws unless the virtual environment holds every package of the development lock file. */
export async function checkPythonPackages() {
  const lockFile = await readFile(
    path.join(SERVER_DIRECTORY, 'requirements-dev.txt'),
    'utf8',
  );
  const names = [...lockFile.matchAll(REQUIREMENT_PATTERN)].map(
    match => match[1],
  );
  const isInstalled =
    existsSync(PYTHON_PATH) &&
    !(
      await runProcess(PYTHON_PATH, ['-c', VERSION_CHECK_SOURCE, ...names], {
        reject: false,
      })
    ).failed;
  if (!isInstalled) {
    throw new CommandError(
      `The server's Python packages are missing. Run: ${INSTALL_COMMAND}`,
    );
  }
}

/** Runs `python -m <args>` in the server's directory and virtual environment. */
export function runPythonModule(args, options) {
  return runProcess(PYTHON_PATH, ['-m', ...args], {
    cwd: SERVER_DIRECTORY,
    ...options,
  });
}
