import { readFileSync } from 'node:fs';

import { Language, Parser, type Node } from 'web-tree-sitter';

import { filesIn, patchedFiles, read } from './sources';

let parser: Parser;

beforeAll(async () => {
  await Parser.init();
  const grammar = require.resolve('@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm');
  parser = new Parser().setLanguage(await Language.load(new Uint8Array(readFileSync(grammar))));
});

function faultyLines(node: Node): number[] {
  if (!node.hasError) return [];
  const inner = node.children.flatMap(faultyLines);
  return inner.length > 0 ? inner : [node.startPosition.row + 1];
}

const check = (source: string) => faultyLines(parser.parse(source)!.rootNode);

test('the parser notices a missing bracket', () => {
  expect(check('struct A {\n  func f() { g(1 }\n}')).toEqual([2]);
});

test.each([
  ...filesIn('modules', '.swift'),
  ...filesIn('targets', '.swift'),
  ...patchedFiles().filter((path) => path.endsWith('.swift')),
])('%s has no syntax error', (path) => {
  expect(check(read(path))).toEqual([]);
});
