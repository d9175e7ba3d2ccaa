/** Exports the released app for both platforms, and checks the content and size of each bundle. */
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exportApp } from './expoCli';

const maxBytecodeBytes = 5_500_000;
const maxAssetBytes = 2_500_000;

// The Hermes compiler is not published for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

const platforms = ['android', 'ios'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof platforms)[number], { bundle: string; assets: { path: string }[] }>;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tillside-export-'));

const getFileSize = (filePath: string) => statSync(path.join(outputDirectory, filePath)).size;

const readJson = (filePath: string): unknown =>
  JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));

const formatSize = (byteCount: number) => `${(byteCount / 1_000_000).toFixed(2)} MB`;

function reportCheck(hasPassed: boolean, description: string) {
  console.log(`${hasPassed ? 'ok  ' : 'FAIL'} ${description}`);
  if (!hasPassed) process.exitCode = 1;
}

function checkSize(label: string, byteCount: number, maxByteCount: number) {
  const description = `${label}: ${formatSize(byteCount)}, limit ${formatSize(maxByteCount)}`;
  reportCheck(byteCount <= maxByteCount, description);
}

function checkSources(platform: string, sourceMapPath: string) {
  const { sources } = readJson(sourceMapPath) as { sources: string[] };
  // This also proves that paths start at the repository root, which the next check relies on.
  reportCheck(sources.includes('/mobile/index.ts'), `${platform} entry: mobile/index.ts`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  reportCheck(devSources.length === 0, `${platform} dev/ modules: ${devSources.join() || 'none'}`);
}

async function checkBundles() {
  await exportApp('mobile', [
    ...platforms.map((platform) => `--platform=${platform}`),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
    `--output-dir=${outputDirectory}`,
    '--source-maps',
  ]);
  const { fileMetadata } = readJson('metadata.json') as ExportMetadata;

  for (const platform of platforms) {
    const { bundle, assets } = fileMetadata[platform];
    const assetBytes = assets.reduce((total, asset) => total + getFileSize(asset.path), 0);
    checkSources(platform, `${bundle}.map`);
    checkSize(`${platform} assets`, assetBytes, maxAssetBytes);
    if (canCompileBytecode) {
      checkSize(`${platform} bytecode`, getFileSize(bundle), maxBytecodeBytes);
    } else {
      console.log(`skip ${platform} bytecode: no Hermes compiler for ${process.arch}`);
    }
  }
}

checkBundles()
  .catch((error: unknown) => reportCheck(false, String(error)))
  .finally(() => rmSync(outputDirectory, { recursive: true }));
