import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const runProgram = promisify(execFile);

const serverDirectory = path.resolve(__dirname, '../../server');

export interface ServerProcess {
  url: string;
  /** Resolves when the process has ended, with 1 if a signal killed it. */
  exitCode: Promise<number>;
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
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(binaryPath, ['serve'], {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(() => child.exitCode ?? 1);

  const address = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line) as { level: string; msg: string; address: string };
      if (entry.msg === 'listening') resolve(entry.address);
      if (entry.level === 'ERROR') process.stderr.write(`${line}\n`);
    });
    exitCode.then((code) => reject(new Error(`tillside serve exited with status ${code}`)), reject);
  });

  return {
    url: `http://${address}`,
    exitCode,
    async stopServer() {
      child.kill();
      await exitCode;
    },
  };
}
