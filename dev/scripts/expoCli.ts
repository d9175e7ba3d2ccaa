import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const expoCliPath = require.resolve('expo/bin/cli');

/** Runs `expo export` in a workspace, without using the network. */
export async function exportApp(workspace: 'dev' | 'mobile', options: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, [expoCliPath, 'export', ...options], {
    cwd: path.resolve(__dirname, '../..', workspace),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
