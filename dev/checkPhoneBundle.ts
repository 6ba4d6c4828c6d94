import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from './stack/paths';
import { EXPO_CLI_PATH, runScript } from './stack/processes';

const PLATFORMS = ['ios', 'android'];
const ENTRY_PATH = '/apps/mobile/index.ts';
const TOOLING_PATH_PATTERN = /^\/(dev|e2e|benchmarks|apps\/mobile\/test)\//;

/** Returns the paths of the bundle's modules and assets, each starting at the repository root. */
async function listBundledPaths(bundleDirectory: string): Promise<string[]> {
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const maps = await Promise.all(
    mapNames.map((name) => readFile(join(bundleDirectory, name), 'utf8')),
  );
  return maps
    .flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources)
    .map((path) => path.replace(`${ROOT_DIRECTORY}/`, '/'));
}

async function assertBytecode(platform: string, bundleDirectory: string): Promise<void> {
  const names = await readdir(bundleDirectory);
  if (!names.some((name) => name.endsWith('.hbc'))) {
    throw new Error(`The ${platform} export has no Hermes bytecode, only: ${names.join(', ')}`);
  }
}

function assertNoTooling(platform: string, paths: string[]): void {
  if (!paths.includes(ENTRY_PATH)) {
    throw new Error(
      `The ${platform} source map does not list ${ENTRY_PATH}, so it cannot be checked.`,
    );
  }
  const toolingPaths = paths.filter((path) => TOOLING_PATH_PATTERN.test(path));
  if (toolingPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development files: ${toolingPaths.join(', ')}`,
    );
  }
  console.log(
    `${platform}: ${paths.length} modules in Hermes bytecode, none from development tooling`,
  );
}

async function checkPhoneBundle(): Promise<void> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'deskleaf-bundle-'));
  try {
    const options = ['--source-maps', '--output-dir', outputDirectory];
    const platformOptions = PLATFORMS.map((platform) => `--platform=${platform}`);
    await runScript([EXPO_CLI_PATH, 'export', ...platformOptions, ...options], MOBILE_DIRECTORY);
    for (const platform of PLATFORMS) {
      const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
      await assertBytecode(platform, bundleDirectory);
      assertNoTooling(platform, await listBundledPaths(bundleDirectory));
    }
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

checkPhoneBundle().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
