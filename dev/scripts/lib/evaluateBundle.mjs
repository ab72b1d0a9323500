import { SourceMap } from 'node:module';
import vm from 'node:vm';

import { importBundled } from '../../modeling/importBundled.mjs';
import { CommandError } from './command.mjs';
import { createNativeGlobals } from './nativeGlobals.mjs';

/** Matches the last line of a Metro module definition: its id, then its dependencies' ids. */
const MODULE_END_PATTERN = /^},(\d+),[[{]/;

const EXPORT_SOURCE_PATH = '/src/modeling/export/createStlExport.js';

/** Runs inside the bundle's context, so it must not refer to this module. */
function exportCubeWithHole({ createStlExport, runAllSteps }) {
  const createCube = (id, sizeMm, isSubtractive) => ({
    id,
    type: 'cube',
    positionMm: [0, 0, 0],
    rotationDeg: [0, 0, 0],
    sizeMm,
    isSubtractive,
  });
  const nodes = [
    createCube('solid', [10, 10, 10], false),
    createCube('hole', [4, 20, 4], true),
  ];
  return runAllSteps(createStlExport({ module: 'shaper', nodes }));
}

function checkSubtraction(platform, appModules, runGuarded) {
  const { id } = appModules.find(
    ({ sourcePath }) => sourcePath === EXPORT_SOURCE_PATH,
  );
  const { inspectStl } = importBundled(['dev/modeling/inspectStl']);
  const { defects, volume } = inspectStl(
    runGuarded('to subtract solids', `(${exportCubeWithHole})(__r(${id}))`),
  );
  if (defects.length > 0 || Math.round(volume) !== 840) {
    throw new CommandError(
      `The ${platform} bundle's subtraction must leave 840 mm³ and no defects, got ${volume} and [${defects}].`,
    );
  }
}

/** Returns the id and source path of each module under src/. */
function listAppModules(source, sourceMap) {
  const lookup = new SourceMap(sourceMap);
  return source.split('\n').flatMap((line, lineIndex) => {
    const match = MODULE_END_PATTERN.exec(line);
    const sourcePath = match && lookup.findEntry(lineIndex, 0).originalSource;
    return sourcePath?.startsWith('/src/')
      ? [{ id: Number(match[1]), sourcePath }]
      : [];
  });
}

/**
 * Runs a release bundle without Node's or a browser's globals and without WebAssembly, then
 * loads the app modules that start-up does not, such as lazily required screens, and runs one
 * subtraction with the bundled Manifold. Nothing renders.
 * @returns {number} The number of app modules loaded.
 */
export function evaluateBundle({ platform, bundlePath, source, sourceMap }) {
  const reportedErrors = [];
  const context = vm.createContext(
    createNativeGlobals(error => reportedErrors.push(error)),
  );
  const runGuarded = (description, code, filename) => {
    let result;
    try {
      result = vm.runInContext(code, context, {
        filename,
        displayErrors: false,
      });
    } catch (error) {
      reportedErrors.push(error);
    }
    if (reportedErrors.length > 0) {
      const [error] = reportedErrors;
      throw new CommandError(
        `The ${platform} bundle fails ${description}:\n${error.stack ?? error}`,
      );
    }
    return result;
  };

  vm.runInContext('delete globalThis.WebAssembly', context);
  runGuarded('at start-up', source, bundlePath);
  runGuarded('to register the app', 'RN$AppRegistry.getAppKeys()[0].length');

  const appModules = listAppModules(source, sourceMap);
  if (
    !appModules.some(({ sourcePath }) => sourcePath.startsWith('/src/screens/'))
  ) {
    throw new CommandError(
      `No module under src/screens/ was found in ${bundlePath}.`,
    );
  }
  for (const { id, sourcePath } of appModules) {
    runGuarded(`to load ${sourcePath}`, `__r(${id})`);
  }
  checkSubtraction(platform, appModules, runGuarded);
  return appModules.length;
}
