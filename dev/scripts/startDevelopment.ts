/** Prepares the development database, then runs the server and Expo. Arguments go to `expo start`. */
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { DatabaseError } from 'pg';

import { expoCliPath } from './expoCli';
import { apiPort } from '../apiPort';
import { loadDemoData } from '../demo/loadDemoData';
import { configuredDatabaseUrl, createDatabase, runWithConnection } from '../server/database';
import {
  buildServer,
  migrateDatabase,
  startServer,
  type ServerProcess,
} from '../server/serverProcess';

const devDirectory = path.resolve(__dirname, '..');
const dataDirectory = path.join(devDirectory, '.data');
const expoArguments = process.argv.slice(2);

const missingDatabaseCode = '3D000';

/** A host with several addresses fails with an AggregateError, whose own message is empty. */
function getErrorMessage(error: unknown): string {
  if (error instanceof AggregateError) return getErrorMessage(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

async function createDatabaseIfAbsent() {
  try {
    await runWithConnection(configuredDatabaseUrl, (runSql) => runSql('SELECT 1'));
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === missingDatabaseCode)) throw error;
    await createDatabase(configuredDatabaseUrl);
  }
}

/** The browser preview can be opened under any address of this computer. */
function listPreviewOrigins(): string[] {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  return ['localhost', ...addresses].map((host) => `http://${host}:*`);
}

/** Runs until Expo or the server exits or a signal arrives, and then stops both. */
async function runExpo(server: ServerProcess) {
  const expo = spawn(process.execPath, [expoCliPath, 'start', devDirectory, ...expoArguments], {
    // Expo would otherwise write a second tsconfig.json into dev/.
    env: { ...process.env, EXPO_NO_TYPESCRIPT_SETUP: '1' },
    stdio: 'inherit',
  });
  const expoExited = once(expo, 'exit');
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

  const serverExitCode = await Promise.race([server.exitCode, expoExited.then(() => 0)]);
  expo.kill();
  await Promise.all([expoExited, server.stopServer()]);
  process.exitCode = serverExitCode || (expo.exitCode ?? 0);
}

async function startDevelopment() {
  await createDatabaseIfAbsent().catch((error: unknown) => {
    throw new Error(
      `Cannot use PostgreSQL (${getErrorMessage(error)}): start it, or set DATABASE_URL to ` +
        'postgres://USER:PASSWORD@HOST:5432/tillside_dev for a user with CREATEDB',
    );
  });
  console.log('Building the server');
  const binaryPath = await buildServer(dataDirectory);
  await migrateDatabase(binaryPath, configuredDatabaseUrl);
  await loadDemoData(configuredDatabaseUrl);

  const server = await startServer(binaryPath, {
    DATABASE_URL: configuredDatabaseUrl,
    // Sessions survive a new secret, because refresh tokens do not depend on it.
    JWT_SECRET: randomUUID(),
    LISTEN_ADDRESS: `${expoArguments.includes('--localhost') ? '127.0.0.1' : ''}:${apiPort}`,
    ATTACHMENT_DIRECTORY: path.join(dataDirectory, 'attachments'),
    CORS_ALLOWED_ORIGINS: listPreviewOrigins().join(),
  }).catch((error: unknown) => {
    throw new Error(
      `${getErrorMessage(error)}. If port ${apiPort} is in use, set EXPO_PUBLIC_API_PORT.`,
    );
  });
  console.log(`The API is at http://localhost:${apiPort}. The logins are in dev/README.md.`);
  await runExpo(server);
}

startDevelopment().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
