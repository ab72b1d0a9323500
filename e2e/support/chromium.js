const { existsSync } = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const SOFTWARE_WEBGL_ARGUMENTS = [
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
];

/** Returns the path of the system's Chromium: CHROMIUM_PATH if set, else the first one on PATH. */
function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const searchPaths = PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : [...searchPaths, ...MACOS_EXECUTABLE_PATHS];
  const executablePath = candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `Chromium was not found at ${
        CHROMIUM_PATH ?? 'any directory of PATH'
      }. ` + 'Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

module.exports = { findChromium, SOFTWARE_WEBGL_ARGUMENTS };
