import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { PROJECT_ROOT } from './project';

const SOURCE_DIRECTORIES = ['ios/Platenote', 'modules'];

/** The grammar misreads conditional compilation, so both branches are parsed without it. */
const COMPILER_DIRECTIVE = /^[ \t]*#(if|elseif|else|endif)\b.*$/gm;

registerDynamicLanguage({ swift });

function listSwiftFiles(directory: string): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory), {
    encoding: 'utf8',
    recursive: true,
  })
    .filter(name => name.endsWith('.swift'))
    .map(name => path.join(directory, name));
}

function findInvalidNodes(node: SgNode): SgNode[] {
  // A token that the parser inserted in order to recover has no text.
  return node.kind() === 'ERROR' || node.text() === ''
    ? [node]
    : node.children().flatMap(findInvalidNodes);
}

function findSyntaxErrors(file: string): string[] {
  const source = readFileSync(path.join(PROJECT_ROOT, file), 'utf8');
  const root = parse('swift', source.replace(COMPILER_DIRECTIVE, '')).root();
  return findInvalidNodes(root).map(
    node => `${file}:${node.range().start.line + 1}`,
  );
}

/** Parses the app's Swift. This does not check types. */
export function checkSwiftSyntax(): string {
  const files = SOURCE_DIRECTORIES.flatMap(listSwiftFiles);
  const errors = files.flatMap(findSyntaxErrors);
  assert(errors.length === 0, `Swift syntax errors:\n${errors.join('\n')}`);
  return `${files.length} files`;
}
