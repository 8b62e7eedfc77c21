/** @dr.pogodin/react-native-fs over a real temporary directory, with iOS's directory layout. */
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'mayfly-native-'));

export const DocumentDirectoryPath = `${rootDirectory}/Documents`;
export const CachesDirectoryPath = `${rootDirectory}/Caches`;
export const TemporaryDirectoryPath = `${rootDirectory}/tmp/`;

export const exists = async (path) => fs.existsSync(path);
export const readdir = async (path) => fs.readdirSync(path);
export const stat = async (path) => fs.statSync(path);
export const moveFile = async (source, destination) => fs.renameSync(source, destination);
export const readFile = async (path, encoding) => fs.readFileSync(path, encoding);
export const appendFile = async (path, text, encoding) => fs.appendFileSync(path, text, encoding);
export const writeFile = jest.fn(async (path, text, encoding) =>
  fs.writeFileSync(path, text, encoding),
);
export const unlink = jest.fn(async (path) => fs.rmSync(path, { recursive: true }));
export const mkdir = jest.fn(async (path) => void fs.mkdirSync(path, { recursive: true }));
export const getFSInfo = jest.fn(async () => ({ freeSpace: 2 ** 30 }));

/** Rejects at the end of the file, as Android does. */
export async function read(path, length, position, encoding) {
  const bytes = fs.readFileSync(path).subarray(position, position + length);
  if (bytes.length === 0) throw new Error(`Read failed: position=${position}`);
  return bytes.toString(encoding);
}

/** Creates a file and its parent directories, and returns `path`. */
export function createFile(path, content = 'content') {
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, content);
  return path;
}

/** Returns the paths of all files on the device. */
export function listAllFiles() {
  return fs
    .readdirSync(rootDirectory, { recursive: true })
    .map((name) => join(rootDirectory, name))
    .filter((path) => fs.statSync(path).isFile());
}

export function deleteAllFiles() {
  fs.rmSync(rootDirectory, { recursive: true, force: true });
}
