/** Fits the rhythm rule to what `evaluate --readings` noted in cross-validation. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Weights } from '@/detection/classifier/rhythmEvidence';

import { formatTable, isWrong, mistakesOf } from './figures';
import { cutShort, fitRhythm, isAsRecorded } from './fitRhythm';
import { type NotedTrial, replay } from './readings';

/** Of the recordings without snoring, a network that learned from half the corpus may accuse this share. */
const ACCUSED_SHARE = 0.01;
const OUTPUT = join(__dirname, '../../assets/models/rhythm.json');

const replayAll = (trials: NotedTrial[], weights: Weights) =>
  Promise.all(trials.map((trial) => replay(trial, weights)));

/** Lowers the bias from a lenient one until few enough are accused. */
async function tighten(fitted: Weights, innocent: NotedTrial[]): Promise<Weights> {
  const weights = { ...fitted, bias: fitted.bias + 4 };
  let accused = innocent;
  while (accused.length > ACCUSED_SHARE * innocent.length) {
    weights.bias = Math.round(10 * weights.bias - 1) / 10;
    accused = (await replayAll(accused, weights)).filter(isWrong);
  }
  return weights;
}

async function main(): Promise<void> {
  const trials = process.argv
    .slice(2)
    .flatMap((path) => readFileSync(path, 'utf8').trim().split('\n'))
    .map((line) => JSON.parse(line) as NotedTrial);
  const recorded = trials.filter(isAsRecorded);
  const innocent = recorded.filter(({ label }) => label !== 'snore');
  if (innocent.length === 0) throw new Error('Name the readings that cross_validate.py wrote.');

  const weights = await tighten(fitRhythm(trials), innocent);
  writeFileSync(OUTPUT, `${JSON.stringify(weights, null, 2)}\n`);
  const outcomes = {
    Recorded: await replayAll(recorded, weights),
    Short: await replayAll(recorded.map(cutShort), weights),
    Contrived: await replayAll(
      trials.filter((trial) => !isAsRecorded(trial)),
      weights,
    ),
  };
  console.log(formatTable('In cross-validation', outcomes, mistakesOf));
}

void main();
