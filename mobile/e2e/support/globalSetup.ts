import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { exportApp } from '../../../dev/scripts/expoCli';
import { buildServer } from '../../../dev/server/serverProcess';

async function serveWebExport(outputDirectory: string): Promise<Server> {
  await exportApp('dev', ['--platform=web', `--output-dir=${outputDirectory}`]);
  const webServer = createServer(sirv(outputDirectory)).listen(0, '127.0.0.1');
  await once(webServer, 'listening');
  return webServer;
}

/** Builds the server and the app once, and passes their locations to the workers. */
export default async function prepareBuilds(): Promise<() => Promise<void>> {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'tillside-e2e-'));
  process.env.TEST_SERVER_BINARY ??= await buildServer(buildDirectory);

  let webServer: Server | undefined;
  if (!process.env.E2E_APP_URL) {
    webServer = await serveWebExport(path.join(buildDirectory, 'web'));
    process.env.E2E_APP_URL = `http://127.0.0.1:${(webServer.address() as AddressInfo).port}`;
  }

  return async () => {
    webServer?.close();
    await rm(buildDirectory, { recursive: true });
  };
}
