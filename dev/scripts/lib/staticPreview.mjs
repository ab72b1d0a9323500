import { once } from 'node:events';
import { cp, mkdir, rename } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { addCleanup } from './command.mjs';
import {
  buildBundle,
  PREVIEW_ENTRY_FILE,
  PREVIEW_PUBLIC_DIRECTORY,
} from './expo.mjs';
import { ROOT_DIRECTORY } from './paths.mjs';

/** The path at which Metro serves the bundle, and from which `app.html` loads it. */
const BUNDLE_ROUTE = PREVIEW_ENTRY_FILE.replace(/\.js$/, '.bundle');

/** Builds the preview in production mode, with the same routes as under Metro. */
export async function buildStaticPreview(outputDirectory) {
  await cp(
    path.join(ROOT_DIRECTORY, PREVIEW_PUBLIC_DIRECTORY),
    outputDirectory,
    {
      recursive: true,
    },
  );
  const { bundlePath } = await buildBundle({
    platform: 'web',
    entryFile: PREVIEW_ENTRY_FILE,
    outputDirectory,
  });
  const servedPath = path.join(outputDirectory, BUNDLE_ROUTE);
  await mkdir(path.dirname(servedPath), { recursive: true });
  await rename(bundlePath, servedPath);
}

export async function serveStaticPreview(directory, port) {
  const serveFile = sirv(directory, {
    etag: true,
    setHeaders(response, pathname) {
      if (pathname.endsWith('.bundle')) {
        response.setHeader('Content-Type', 'text/javascript; charset=utf-8');
      }
    },
  });
  // Node closes idle connections after 5 s, which can race with the browser's next request.
  const server = createServer({ keepAliveTimeout: 0 }, serveFile).listen(
    port,
    '127.0.0.1',
  );
  addCleanup(() => server.close());
  await once(server, 'listening');
}
