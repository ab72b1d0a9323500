import { networkInterfaces } from 'node:os';

import getPort from 'get-port';

import { CommandError } from './command.mjs';

/** Returns the port that the environment variable names, or `defaultPort`. Throws if it is busy. */
export async function requireFreePort(variableName, defaultPort) {
  const value = process.env[variableName] || String(defaultPort);
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    throw new CommandError(
      `${variableName} must be an integer in [1024, 65535], got ${value}.`,
    );
  }
  if ((await getPort({ port })) !== port) {
    throw new CommandError(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to a free port.`,
    );
  }
  return port;
}

/** Returns the address at which a phone reaches this computer: LAN_HOST, or the first IPv4 one. */
export function findLanHost() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.LAN_HOST || lanInterface?.address || 'localhost';
}
