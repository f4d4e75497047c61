import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import type { Detector } from '@/detection/Detector';
import { createClassifier } from '@/detection/classifier';
import { SENSITIVITIES } from '@/types/detection';

import { analyzeAudio } from './analyzeAudio';
import { decode, InputError } from './decode';
import { loadNetwork } from './networks';
import { formatReport, printedPartOf, timecode } from './report';

const USAGE =
  'Usage: npm run -s analyze -- FILE [--sensitivity low|medium|high] [--shared-room] [--json]';
const PROGRESS_EVERY_MS = 200;
const ERASE_LINE = '\r\x1b[K';

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        sensitivity: { type: 'string', default: 'medium' },
        'shared-room': { type: 'boolean', default: false },
        json: { type: 'boolean' },
        help: { type: 'boolean', short: 'h' },
      },
    });
  } catch (error) {
    const [cause] = String(error instanceof Error ? error.message : error).split(/\.\s/);
    throw new InputError(`${cause}. Write a FILE that starts with a dash as ./-name. ${USAGE}`);
  }
}

function progressLine(): (detector: Detector) => void {
  let shownAtMs = -Infinity;
  return ({ elapsedSec, episodeCount }) => {
    if (performance.now() - shownAtMs < PROGRESS_EVERY_MS) return;
    shownAtMs = performance.now();
    showStatus(`Analysed ${timecode(elapsedSec)}, episodes so far: ${episodeCount}`);
  };
}

function showStatus(text: string): void {
  if (process.stderr.isTTY) process.stderr.write(ERASE_LINE + text);
}

async function main(): Promise<void> {
  const { values, positionals } = readArguments();
  if (values.help) return console.log(USAGE);
  const [file, ...others] = positionals;
  if (!file || others.length > 0) {
    throw new InputError(`Name one recording, in quotes if it has spaces. ${USAGE}`);
  }
  const sensitivity = SENSITIVITIES.find((name) => name === values.sensitivity.toLowerCase());
  if (!sensitivity) {
    throw new InputError(`Sensitivity is low, medium or high, not "${values.sensitivity}".`);
  }

  // npm runs a script in the project's root, and keeps the user's own folder in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  let isDamaged = false;
  const chunks = decode(path, () => (isDamaged = true));
  const sharesRoom = values['shared-room'];
  const heard = await analyzeAudio(chunks, {
    classifier: await createClassifier(loadNetwork),
    sensitivity,
    sharesRoom,
    onProgress: progressLine(),
  }).finally(() => showStatus(''));
  const analysis = printedPartOf(heard, sharesRoom);

  console.log(values.json ? JSON.stringify(analysis, null, 2) : formatReport(analysis));
  if (isDamaged) {
    console.error(`The file is damaged. Only ${timecode(analysis.elapsedSec)} could be decoded.`);
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof InputError ? error.message : error);
  process.exitCode = 1;
});
