import { appendFileSync, existsSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { InputError } from '@/tools/cli/decode';
import { loadNetworkFile, networkPath } from '@/tools/cli/networks';
import { readAudio, readIndex } from '@/tools/simulation/corpus';

import { formatTable, isWrong, recallBySnorer, summaryOf } from './figures';
import { notingReadings, type Reading } from './readings';
import { type Outcome, outcomeOf, trialsOf } from './trials';
import { evaluateVoices } from './voices';
import { createYamnetClassifier } from './yamnet';

const USAGE = `Usage: npm run -s evaluate -- CORPUS_FOLDER [options]
  --yamnet FILE    also run YAMNet, behind the same gate and episode rules
  --wrong          list every mistake
  --voices         instead, pair off the snorers and test telling them apart
  --seconds N      how long each recording goes on (40)
  --every-bedroom  play each recording in all three bedrooms, as snorers always are
  --model FILE     a network to try in place of the shipped one
  --readings FILE  write each trial and its frames' readings as a line of JSON`;
/** A shorter cut holds no whole breath, so repeating it would make up a rhythm. */
const MIN_RECORDING_SEC = 2;
const MAX_TRIAL_SEC = 3600;

// npm runs a script in the project's root, and keeps the user's own folder in INIT_CWD.
const usersPath = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        yamnet: { type: 'string' },
        wrong: { type: 'boolean' },
        voices: { type: 'boolean' },
        seconds: { type: 'string', default: '40' },
        'every-bedroom': { type: 'boolean' },
        model: { type: 'string', default: networkPath('snore') },
        readings: { type: 'string' },
        help: { type: 'boolean', short: 'h' },
      },
    });
  } catch (error) {
    throw new InputError(`${(error as Error).message}\n${USAGE}`);
  }
}

function loadModel(path: string) {
  if (!existsSync(usersPath(path))) throw new InputError(`"${path}" does not exist.`);
  return loadNetworkFile(usersPath(path));
}

async function main(): Promise<void> {
  const { values, positionals } = readArguments();
  if (values.help) return console.log(USAGE);
  if (positionals.length !== 1) throw new InputError(`Name one corpus folder.\n${USAGE}`);
  const seconds = Number(values.seconds);
  if (!(seconds >= 0 && seconds <= MAX_TRIAL_SEC)) {
    throw new InputError(`--seconds is from 0 to ${MAX_TRIAL_SEC}, not "${values.seconds}".`);
  }
  const corpus = readIndex(usersPath(positionals[0]!));
  if (values.voices) return console.log(await evaluateVoices(corpus));
  const model = await loadModel(values.model);
  const yamnet = values.yamnet && createYamnetClassifier(await loadModel(values.yamnet));
  const log = values.readings && usersPath(values.readings);
  if (log) writeFileSync(log, '');

  const ours: Outcome[] = [];
  const peers: Outcome[] = [];
  for (const [seed, file] of corpus.entries()) {
    if (file.seconds < MIN_RECORDING_SEC) continue;
    const staging = { seconds, seed, inEveryBedroom: values['every-bedroom'] };
    for (const [trial, audio] of trialsOf(file, await readAudio(file.path), staging)) {
      const readings: Reading[] = [];
      ours.push(await outcomeOf(trial, audio, await notingReadings(model, readings)));
      if (yamnet) peers.push(await outcomeOf(trial, audio, yamnet));
      if (log) appendFileSync(log, `${JSON.stringify({ ...trial, readings })}\n`);
    }
  }

  const outcomes = { Hushmoon: ours, ...(yamnet && { YAMNet: peers }) };
  console.log(formatTable('Snores found, by snorer', outcomes, recallBySnorer), '\n');
  for (const { bedroom, label, file } of values.wrong ? ours.filter(isWrong) : []) {
    console.log(`Wrong: ${label} ${file} (${bedroom})`);
  }
  console.log(formatTable(`${ours.length} trials`, outcomes, summaryOf));
}

main().catch((error: unknown) => {
  console.error(error instanceof InputError ? error.message : error);
  process.exitCode = 1;
});
