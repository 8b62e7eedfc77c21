import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const APP_DIRECTORY = path.resolve(__dirname, '../..');

export function resolveAppPath(...segments) {
  return path.resolve(APP_DIRECTORY, ...segments);
}

/** Throws if the file is malformed. Every element is an array, and attributes have no prefix. */
export function parseXmlFile(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  const shouldValidate = true;
  return parser.parse(readFileSync(filePath, 'utf8'), shouldValidate);
}
