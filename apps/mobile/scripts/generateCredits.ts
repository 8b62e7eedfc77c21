/**
 * Writes the app's version and the licences that About shows, from each package's own files. With
 * --check, it also fails if the file was outdated.
 */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY } from './bundler';

const OUTPUT_PATH = path.join(APP_DIRECTORY, 'src/screens/About/generated/credits.json');
const FONT_LICENSE_DIRECTORY = path.join(APP_DIRECTORY, 'assets/licenses');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

interface Manifest {
  name: string;
  version: string;
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Node's lookup. `require.resolve` would refuse a package that does not export its manifest. */
function findPackage(name: string, directory: string): string {
  const candidate = path.join(directory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  if (directory === path.dirname(directory))
    throw new Error(`Package name=${name} is not installed`);
  return findPackage(name, path.dirname(directory));
}

/** The directories of the app's production dependencies, the direct ones first. */
function listPackageDirectories(): string[] {
  const directories = new Set([APP_DIRECTORY]);
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      directories.add(findPackage(name, directory));
    }
  }
  return [...directories].slice(1);
}

/** Joins wrapped lines, so that the text flows at a phone's width. */
function readParagraphs(filePath: string): string[] {
  return readFileSync(filePath, 'utf8')
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function describePackage(directory: string) {
  const { name, version, license = 'See text' } = readManifest(directory);
  const paragraphs = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => path.join(directory, entry.name))
    .sort()
    .flatMap(readParagraphs);
  return { name: `${name} ${version}`, license, paragraphs };
}

/** A file is named after its font and licence: JetBrainsMono-OFL.txt. */
function describeFont(fileName: string) {
  const [family = '', license] = path.parse(fileName).name.split('-');
  const name = family.replace(/[A-Z][a-z]+$/, ' $&');
  return { name, license, paragraphs: readParagraphs(path.join(FONT_LICENSE_DIRECTORY, fileName)) };
}

function createCredits() {
  const packages = new Map(
    listPackageDirectories()
      .map(describePackage)
      .map((entry) => [entry.name, entry]),
  );
  const libraries = [...packages.values()];
  const fonts = readdirSync(FONT_LICENSE_DIRECTORY).sort().map(describeFont);

  // Most licences share all but their copyright line, so each paragraph is stored once.
  const paragraphs = [...new Set([...fonts, ...libraries].flatMap((entry) => entry.paragraphs))];
  const indexParagraphs = (entry: (typeof fonts)[number]) => ({
    name: entry.name,
    license: entry.license,
    paragraphIndexes: entry.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
  });
  return {
    version: readManifest(APP_DIRECTORY).version,
    fonts: fonts.map(indexParagraphs),
    libraries: libraries.map(indexParagraphs),
    paragraphs,
  };
}

const json = `${JSON.stringify(createCredits())}\n`;
const isOutdated = !existsSync(OUTPUT_PATH) || readFileSync(OUTPUT_PATH, 'utf8') !== json;
writeFileSync(OUTPUT_PATH, json);
if (isOutdated && process.argv.includes('--check')) {
  console.error(`${OUTPUT_PATH} was outdated and has been regenerated. Commit it.`);
  process.exitCode = 1;
}
