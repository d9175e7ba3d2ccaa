import { existsSync } from 'node:fs';
import path from 'node:path';

const programNames = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = programNames.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (chromiumPath === undefined) {
    throw new Error(`none of ${programNames.join(', ')} is on PATH: set CHROMIUM_PATH`);
  }
  return chromiumPath;
}
