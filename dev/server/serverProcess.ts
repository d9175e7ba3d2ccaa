import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const runProgram = promisify(execFile);

const serverDirectory = path.resolve(__dirname, '../../server');

export type ServerSettings = Record<string, string>;

export interface ServerProcess {
  url: string;
  /** Settles when the process has ended, for any reason. */
  exited: Promise<unknown>;
  stopServer(): Promise<void>;
}

/** Returns the path of the binary. */
export async function buildServer(outputDirectory: string): Promise<string> {
  const binaryPath = path.join(outputDirectory, 'tillside');
  await runProgram('go', ['-C', serverDirectory, 'build', '-o', binaryPath, './cmd/tillside']);
  return binaryPath;
}

export async function migrateDatabase(binaryPath: string, databaseUrl: string): Promise<void> {
  await runProgram(binaryPath, ['migrate'], { env: { ...process.env, DATABASE_URL: databaseUrl } });
}

/** Runs `tillside serve`, and resolves when it accepts connections. */
export async function startServer(
  binaryPath: string,
  settings: ServerSettings,
): Promise<ServerProcess> {
  const child = spawn(binaryPath, ['serve'], {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  const address = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line) as { level: string; msg: string; address: string };
      if (entry.msg === 'listening') resolve(entry.address);
      if (entry.level === 'ERROR') process.stderr.write(`${line}\n`);
    });
    exited.then(
      () => reject(new Error(`tillside serve exited with status ${child.exitCode}`)),
      reject,
    );
  });

  return {
    url: `http://${address}`,
    exited,
    async stopServer() {
      child.kill();
      await exited;
    },
  };
}
