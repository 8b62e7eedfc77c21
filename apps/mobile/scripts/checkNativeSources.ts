/** Parses the Kotlin and Swift files. This finds syntax errors only: nothing is compiled. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Language, Parser, type Node } from 'web-tree-sitter';
import { APP_DIRECTORY } from './bundler';

const LANGUAGES = [
  { name: 'kotlin', directory: 'android/app/src', extension: '.kt' },
  { name: 'swift', directory: 'ios/Mayfly', extension: '.swift' },
];

function listErrorNodes(node: Node | null): Node[] {
  if (!node?.hasError) return [];
  const nestedErrors = node.children.flatMap(listErrorNodes);
  return node.isError || nestedErrors.length === 0 ? [node] : nestedErrors;
}

function listSourcePaths(directory: string, extension: string): string[] {
  const names = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  const sourceNames = names.filter((name) => name.endsWith(extension));
  if (sourceNames.length === 0) throw new Error(`directory=${directory} has no ${extension} file`);
  return sourceNames.map((name) => path.join(directory, name));
}

async function checkNativeSources(): Promise<void> {
  await Parser.init();
  for (const { name, directory, extension } of LANGUAGES) {
    const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${name}.wasm`);
    const parser = new Parser().setLanguage(await Language.load(grammarPath));
    const sourcePaths = listSourcePaths(path.join(APP_DIRECTORY, directory), extension);
    for (const sourcePath of sourcePaths) {
      const tree = parser.parse(readFileSync(sourcePath, 'utf8'));
      if (!tree) throw new Error(`tree-sitter returned no tree for sourcePath=${sourcePath}`);
      for (const { startPosition } of listErrorNodes(tree.rootNode)) {
        const location = `${sourcePath}:${startPosition.row + 1}:${startPosition.column + 1}`;
        console.error(`${location}: syntax error`);
        process.exitCode = 1;
      }
    }
    console.log(`${name}: parsed ${sourcePaths.length} files`);
  }
}

void checkNativeSources();
