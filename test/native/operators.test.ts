import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { filesIn, read, ROOT } from './sources';
// Each built-in operator's code, name and range of versions, found by offering every code and
// version to the interpreter of Python's tensorflow 2.17.0.
import KNOWN from './tflite-2.17-operators.json';

// Field numbers in TensorFlow Lite's FlatBuffers schema.
const MODEL = { operatorCodes: 1 };
const OPERATOR = { byteCode: 0, version: 2, code: 3 };

function operatorsOf(file: Buffer) {
  const follow = (at: number) => at + file.readUInt32LE(at);
  function fieldAt(table: number, field: number) {
    const layout = table - file.readInt32LE(table);
    const slot = 4 + 2 * field;
    const offset = slot < file.readUInt16LE(layout) && file.readUInt16LE(layout + slot);
    return offset ? table + offset : null;
  }

  const list = follow(fieldAt(follow(0), MODEL.operatorCodes)!);
  return Array.from({ length: file.readUInt32LE(list) }, (_, index) => {
    const table = follow(list + 4 + 4 * index);
    const [byteCodeAt, versionAt, codeAt] = Object.values(OPERATOR).map((field) =>
      fieldAt(table, field),
    );
    return {
      code: Math.max(
        byteCodeAt ? file.readInt8(byteCodeAt) : 0,
        codeAt ? file.readInt32LE(codeAt) : 0,
      ),
      version: versionAt ? file.readInt32LE(versionAt) : 1,
      byteCodeAt,
    };
  });
}

function unknownIn(file: Buffer): string[] {
  return operatorsOf(file).flatMap(({ code, version }) => {
    const [name = `Operator ${code}`, oldest, newest] = KNOWN[code] ?? [];
    return version >= oldest && version <= newest ? [] : `${name}, version ${version}`;
  });
}

test('the phones run TensorFlow Lite 2.17, or the later LiteRT 1.4', () => {
  const library = 'node_modules/react-native-fast-tflite';
  expect(read(`${library}/react-native-fast-tflite.podspec`)).toContain(
    '"TensorFlowLiteC", "2.17.0"',
  );
  expect(read(`${library}/android/build.gradle`)).toContain('litert:litert:1.4.0');
});

test.each(filesIn('assets/models', '.tflite'))('%s uses only operators that they know', (path) => {
  const file = readFileSync(join(ROOT, path));
  expect(unknownIn(file)).toEqual([]);

  const CUSTOM = 32;
  const { byteCodeAt, version } = operatorsOf(file).find(({ code }) => code > 0 && code < CUSTOM)!;
  file.writeInt8(CUSTOM, byteCodeAt!);
  expect(unknownIn(file)).toEqual([`Operator ${CUSTOM}, version ${version}`]);
});
