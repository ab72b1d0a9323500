import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { transform } from 'esbuild';

import { CommandError } from '../scripts/lib/command.mjs';
import { ROOT_DIRECTORY } from '../scripts/lib/paths.mjs';
import { runProcess } from '../scripts/lib/processes.mjs';

const { resolve } = createRequire(import.meta.url);
const WASM_PATH = resolve('manifold-3d/manifold.wasm');
const LOADER_PATH = resolve('manifold-3d/manifold.js');

export const MANIFOLD_INPUT_PATHS = [
  fileURLToPath(import.meta.url),
  WASM_PATH,
  LOADER_PATH,
  path.join(ROOT_DIRECTORY, 'node_modules/binaryen/package.json'),
];

const BANNER = `/*! Manifold, copyright The Manifold Authors, Apache License 2.0.
Converted from WebAssembly and modified by dev/geometry/convertManifold.mjs. */`;

const SHARED_FLAGS = [
  '--enable-bulk-memory',
  '--enable-bulk-memory-opt',
  '--enable-mutable-globals',
];
/** Replaces the instructions that wasm2js cannot translate. */
const LOWERING_FLAGS = [
  '--enable-nontrapping-float-to-int',
  '--enable-sign-ext',
  '--llvm-nontrapping-fptoint-lowering',
  '--signext-lowering',
];

/** Makes Emscripten's loader synchronous, and independent of Node, browsers and WebAssembly. */
const LOADER_EDITS = [
  [
    /async function Module\(.*?(?=var _ManifoldInitialized)/g,
    'function createManifoldModule(){var Module={};',
  ],
  [/var _scriptName=import\.meta\.url;.*?(?=var out=console)/g, ''],
  [/new WebAssembly\.RuntimeError\(/g, 'new Error('],
  [/var wasmBinaryFile;.*?(?=function getWasmImports)/g, ''],
  [
    /async function createWasm\(\).*?(?=class ExitStatus)/g,
    `function createWasm(){
      wasmExports=applySignatureConversions(instantiate(getWasmImports()));
      assignWasmExports(wasmExports);
      updateMemoryViews();
    }`,
  ],
  // Expo's TextDecoder throws for this encoding.
  [
    /globalThis\.TextDecoder\?new TextDecoder\("utf-16le"\):undefined/g,
    'undefined',
  ],
  [
    /wasmExports=await \(createWasm\(\)\);run\(\);.*export default Module;/gs,
    `createWasm();
    run();
    Module.setup();
    Module.getHeapSize=()=>HEAPU8.length;
    return Module}
    module.exports=createManifoldModule;`,
  ],
];

function applyEdits(source, edits) {
  return edits.reduce((text, [pattern, replacement]) => {
    const matchCount = text.match(pattern)?.length ?? 0;
    if (matchCount !== 1) {
      throw new CommandError(
        `${pattern} must match once, got ${matchCount} matches. Update dev/geometry/convertManifold.mjs for this version of manifold-3d or binaryen.`,
      );
    }
    return text.replace(pattern, () => replacement);
  }, source);
}

async function translateWasm() {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'shapeshore-manifold-'),
  );
  const loweredPath = path.join(outputDirectory, 'lowered.wasm');
  const outputPath = path.join(outputDirectory, 'manifold.js');
  try {
    await runProcess('wasm-opt', [
      WASM_PATH,
      ...SHARED_FLAGS,
      ...LOWERING_FLAGS,
      '-o',
      loweredPath,
    ]);
    await runProcess('wasm2js', [
      loweredPath,
      ...SHARED_FLAGS,
      '-O2',
      '--emscripten',
      '-o',
      outputPath,
    ]);
    return await readFile(outputPath, 'utf8');
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

/** Returns a CommonJS module whose export creates a ready Manifold instance, synchronously. */
export async function convertManifold() {
  const loader = applyEdits(await readFile(LOADER_PATH, 'utf8'), LOADER_EDITS);
  const { code } = await transform(`${await translateWasm()}\n${loader}`, {
    banner: BANNER,
    lineLimit: 500,
    minifyWhitespace: true,
  });
  return code;
}
