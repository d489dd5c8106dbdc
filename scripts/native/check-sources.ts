import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Language, Parser, type Node } from 'web-tree-sitter';

import { findFiles, PROJECT_ROOT } from './support';

const GRAMMARS = { '.swift': 'swift', '.kt': 'kotlin' };

function readSource(file: string): string {
  return readFileSync(path.resolve(PROJECT_ROOT, file), 'utf8');
}

/** Returns the 1-based line numbers of the syntax errors under `node`. */
function findErrorLines(node: Node | null): number[] {
  if (!node?.hasError) return [];
  const childLines = node.children.flatMap(findErrorLines);
  return childLines.length > 0 ? childLines : [node.startPosition.row + 1];
}

/** Returns paths relative to the project root. */
function listSourceFiles(extension: string): string[] {
  const files = ['modules', 'targets']
    .flatMap((directory) => findFiles(path.join(PROJECT_ROOT, directory), extension))
    .map((file) => path.relative(PROJECT_ROOT, file))
    .filter((file) => !file.includes('/build/'));
  assert.notEqual(files.length, 0, `Found no ${extension} file`);
  return files;
}

async function checkSyntax(files: string[], grammar: string): Promise<void> {
  const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`);
  const parser = new Parser().setLanguage(await Language.load(grammarPath));
  const locations = files.flatMap((file) => {
    const tree = parser.parse(readSource(file));
    assert.ok(tree, `The parser returned no tree for ${file}`);
    return findErrorLines(tree.rootNode).map((line) => `${file}:${line}`);
  });
  assert.equal(locations.length, 0, `Syntax errors at:\n${locations.join('\n')}`);
  console.log(`  ${files.length} ${grammar} files parse`);
}

function listMemberNames(source: string, typeName: string, memberPattern: RegExp): string[] {
  const [body = ''] =
    new RegExp(
      `^(?:struct|export interface|declare class) ${typeName}\\b.*\\{$[^]*?^\\}`,
      'm',
    ).exec(source) ?? [];
  const names = [...body.matchAll(memberPattern)].flatMap(([, name]) => name ?? []);
  assert.notEqual(names.length, 0, `Found no member of ${typeName}`);
  return names;
}

function checkLockScreenModel(): void {
  const appModel = readSource('modules/lock-screen/ios/LockScreenModel.swift');
  assert.ok(
    appModel === readSource('targets/widget/LockScreenModel.swift'),
    'The two copies of LockScreenModel.swift, which declare the ActivityAttributes, differ',
  );
  assert.deepEqual(
    listMemberNames(appModel, 'LockScreenEntry', /^ {2}let (\w+):/gm),
    listMemberNames(readSource('lib/domain/lock-screen.ts'), 'LockScreenEntry', /^ {2}(\w+):/gm),
    'LockScreenEntry has different fields in Swift and in TypeScript',
  );
}

/** Compares a native module's functions with the class of the same name in its index.ts. */
function checkModuleDeclaration(file: string): void {
  const source = readSource(file);
  const [, moduleName] = /\bName\("(\w+)"\)/.exec(source) ?? [];
  if (!moduleName) return;

  const declarations = readSource(path.join(...file.split('/', 2), 'index.ts'));
  assert.ok(declarations.includes(`('${moduleName}')`), `No index.ts requires ${moduleName}`);
  assert.deepEqual(
    [...source.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(([, name]) => name).sort(),
    listMemberNames(declarations, `${moduleName}Module`, /^ {2}(\w+)\(/gm).sort(),
    `The functions of ${file} differ from their TypeScript declarations`,
  );
}

export async function checkSources(): Promise<void> {
  await Parser.init();
  for (const [extension, grammar] of Object.entries(GRAMMARS)) {
    const files = listSourceFiles(extension);
    await checkSyntax(files, grammar);
    files.forEach(checkModuleDeclaration);
  }
  checkLockScreenModel();
}
