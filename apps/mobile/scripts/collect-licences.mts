// Writes the licences of the app's runtime dependencies, direct and indirect, for the Profile tab.
import { existsSync, readdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const APP_DIRECTORY = join(import.meta.dirname, '..');
const OUTPUT_PATH = join(APP_DIRECTORY, 'src/screens/account/licences/licences.json');

// Expo and React Native list their build tools as dependencies, but no build ships them.
const BUILD_TOOL_PATTERN =
  /^(@types\/|@babel\/(?!runtime$)|babel-|metro(?!-runtime$)|hermes-|expo-dev-|expo-modules-autolinking$|yargs$|glob$|@expo\/(cli|config.*|env|fingerprint|image-utils|metro|metro-config|plist|prebuild-config|local-build-cache-provider)$|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$)/;

interface Manifest {
  name: string;
  private?: boolean;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

function findPackageDirectory(name: string, dependentDirectory: string): string {
  const searchPaths = createRequire(join(dependentDirectory, 'package.json')).resolve.paths('_');
  const directory = searchPaths?.map((path) => join(path, name)).find(existsSync);
  if (!directory) throw new Error(`Package ${name} is not installed. Run npm ci.`);
  return realpathSync(directory);
}

function collectPackages(directory: string, manifestsByDirectory = new Map<string, Manifest>()) {
  if (manifestsByDirectory.has(directory)) return manifestsByDirectory;
  const manifest = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as Manifest;
  manifestsByDirectory.set(directory, manifest);
  for (const name of Object.keys(manifest.dependencies ?? {})) {
    if (BUILD_TOOL_PATTERN.test(name)) continue;
    collectPackages(findPackageDirectory(name, directory), manifestsByDirectory);
  }
  return manifestsByDirectory;
}

function readLicenceText(directory: string, { author, license }: Manifest): string {
  const text = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name))
    .map((entry) => readFileSync(join(directory, entry.name), 'utf8').trim())
    .join('\n\n');
  const authorName = typeof author === 'string' ? author : (author?.name ?? 'its authors');
  if (!text) return `Published by ${authorName} under the ${license} licence.`;
  // Joins hard-wrapped lines, which would wrap twice on a phone.
  return text.replaceAll('\r', '').replace(/(?<=\S) *\n *(?=\S)/g, ' ');
}

const packagesByName = new Map(
  [...collectPackages(APP_DIRECTORY)]
    .filter(([, manifest]) => !manifest.private)
    .map(([directory, manifest]) => [
      manifest.name,
      { licence: manifest.license ?? 'See text', text: readLicenceText(directory, manifest) },
    ]),
);
const texts = [...new Set([...packagesByName.values()].map(({ text }) => text))];
const libraries = [...packagesByName]
  .map(([name, { licence, text }]) => ({ name, licence, textIndex: texts.indexOf(text) }))
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ libraries, texts }, null, 1)}\n`);
console.log(`Wrote ${libraries.length} licences to ${OUTPUT_PATH}`);
