import { MOON } from '@/theme/moon';
import { SURFACE_COMMANDS } from '@/types/adapters';

import { filesIn, namesIn, read } from './sources';

const all = (folder: string, extension: string) => filesIn(folder, extension).map(read).join('\n');

const typescript = read('modules/night-watch/index.ts') + read('types/adapters.ts');
const kotlin = all('modules/night-watch/android/src', '.kt');
const swift = all('modules/night-watch/ios', '.swift');
const targets = all('targets', '.swift');
const strings = JSON.parse(read('locales/en/system.json')).native;

const bodyOf = (source: string, head: string) => new RegExp(`${head}\\b[^]*?\\n}`).exec(source)![0];
const fieldsOf = (name: string) =>
  namesIn(bodyOf(typescript, `interface ${name}`), /^ {2}(\w+):/gm);

describe.each([
  { language: 'Swift', source: swift, other: 'android' },
  { language: 'Kotlin', source: kotlin, other: 'ios' },
])('TypeScript and $language', ({ source, other }) => {
  const declaration = bodyOf(typescript, 'class NightWatchModule');

  test('name the same module and functions', () => {
    const foreign = namesIn(declaration, new RegExp(`@platform ${other} \\*/\\s+(\\w+)`, 'g'));
    const wanted = namesIn(declaration, /^ {2}(\w+)\(/gm).filter((name) => !foreign.includes(name));
    expect(namesIn(source, /Function(?:<.+>)?\("(\w+)"\)/g)).toEqual(wanted);
    expect(namesIn(source, / Name\("(\w+)"\)/g)).toEqual(namesIn(typescript, /Module>\('(\w+)'/g));
  });

  test('name the same events', () => {
    const wanted = namesIn(declaration.split('\n')[0]!, /(\w+)\(\): void/g);
    expect(namesIn(/Events\(.*/.exec(source)![0], /"(\w+)"/g)).toEqual(wanted);
    expect(namesIn(source, /sendEvent\("(\w+)"/g)).toEqual(wanted);
  });
});

test('the commands have the same names everywhere', () => {
  expect(namesIn(bodyOf(swift, 'enum CommandName'), /case (\w+)/g)).toEqual(SURFACE_COMMANDS);
  expect(namesIn(targets, /issue\(\.(\w+)\)/g)).toEqual(SURFACE_COMMANDS);
  expect(namesIn(bodyOf(kotlin, 'class SurfaceCommand'), /"(\w+)"/g)).toEqual(SURFACE_COMMANDS);
});

test('commands and cards have the same keys everywhere', () => {
  const inSwift = (name: string) => namesIn(bodyOf(swift, `struct ${name}`), /let (\w+):/g);
  expect(inSwift('SurfaceCommand')).toEqual(fieldsOf('SurfaceCommand'));
  expect(namesIn(kotlin, /\.put\("(\w+)"/g)).toEqual(fieldsOf('SurfaceCommand'));
  expect(inSwift('ScoreCard')).toEqual(fieldsOf('ScoreCard'));
  expect(['channelName', ...inSwift('StatusCard')]).toEqual(fieldsOf('StatusCard'));
  expect([...namesIn(kotlin, /card\.get\w+\("(\w+)"/g), 'staleDetail'].sort()).toEqual(
    fieldsOf('StatusCard'),
  );
});

test('Swift asks only for strings and colours that exist', () => {
  const used = [...namesIn(targets, /"([a-z]+_[a-z_]+)"/g), 'microphone_reason', 'voice_phrase'];
  expect(used.sort()).toEqual(Object.keys(strings).sort());
  const colours = /colors: (.*)/.exec(read('targets/surfaces/expo-target.config.js'))![1]!;
  expect(namesIn(targets, /Color\("(\w+)"\)/g)).toEqual(namesIn(colours, /[{,] (\w+)/g));
});

test('the voice phrase is "Good night" and the name of the app', () => {
  expect(strings.voice_phrase).toBe('Good night ${applicationName}');
  expect(targets).toContain('phrases: ["Good night \\(.applicationName)"]');
});

test('the status icon is the moon of the app', () => {
  expect(all('modules/night-watch/android/src/main/res', '.xml')).toContain(MOON.body);
});
