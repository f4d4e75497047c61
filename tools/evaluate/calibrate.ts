/** Fits the rhythm rule to what `evaluate --readings` noted in cross-validation. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Rule } from '@/detection/classifier/rhythmEvidence';
import { roundTo } from '@/utils/numbers';

import { formatTable, isWrong, mistakesOf } from './figures';
import { fitRhythm, isAsRecorded } from './fitRhythm';
import { type NotedTrial, replay } from './readings';

/** The shares of recordings that may pass for snoring: beside a real snorer, all night, and briefly. */
const MAY_ACCUSE = {
  beside: { breathing: 0.025, other: 0.025 },
  lasting: { breathing: 0.02, other: 0.02 },
  brief: { breathing: 0.007, other: 0.004 },
  // A busy room tries many more sounds in a night, so each must pass more rarely.
  briefWhenBusy: { breathing: 0.001, other: 0.0005 },
};
const STEP = 0.1;
const MAX_LOG_ODDS = 30;
const OUTPUT = join(__dirname, '../../assets/models/rhythm.json');

const replayAll = (trials: NotedTrial[], rule: Rule) =>
  Promise.all(trials.map((trial) => replay(trial, rule)));

/** Moves one of a lenient rule's numbers, step by step, until few enough are accused. */
async function tighten(
  lenient: Rule,
  [name, step]: [keyof Rule, number],
  trials: NotedTrial[],
  shares: Record<string, number>,
): Promise<Rule> {
  const rule = { ...lenient };
  for (const [label, share] of Object.entries(shares)) {
    const innocent = trials.filter((trial) => trial.label === label);
    let accused = (await replayAll(innocent, rule)).filter(isWrong);
    while (accused.length > share * innocent.length) {
      if (Math.abs(rule[name]) > MAX_LOG_ODDS) throw new Error(`No ${name} spares enough of them.`);
      rule[name] = roundTo(rule[name] + step, 2);
      accused = (await replayAll(accused, rule)).filter(isWrong);
    }
  }
  return rule;
}

async function main(): Promise<void> {
  const trials = process.argv
    .slice(2)
    .flatMap((path) => readFileSync(path, 'utf8').trim().split('\n'))
    .map((line) => JSON.parse(line) as NotedTrial);
  const recorded = trials.filter(isAsRecorded);
  if (recorded.length === 0) throw new Error('Name the readings that cross_validate.py wrote.');

  const fitted = fitRhythm(trials);
  // A trial is too short to last, so a plain snore stands in for each weaker kind of proof.
  const lenient = {
    ...fitted,
    bias: fitted.bias + 6,
    lastingFrom: 0,
    plainFrom: 0,
    extraWhenBusy: 0,
  };
  const beside = await tighten(lenient, ['bias', -STEP], recorded, MAY_ACCUSE.beside);
  const lasting = await tighten(beside, ['plainFrom', STEP], recorded, MAY_ACCUSE.lasting);
  lasting.lastingFrom = lasting.plainFrom;
  const brief = await tighten(lasting, ['plainFrom', STEP], recorded, MAY_ACCUSE.brief);
  const busy = await tighten(brief, ['plainFrom', STEP], recorded, MAY_ACCUSE.briefWhenBusy);
  const rule = { ...brief, extraWhenBusy: roundTo(busy.plainFrom - brief.plainFrom, 2) };
  writeFileSync(OUTPUT, `${JSON.stringify(rule, null, 2)}\n`);

  const contrived = trials.filter((trial) => !isAsRecorded(trial));
  const outcomes = {
    Beside: await replayAll(recorded, beside),
    Lasting: await replayAll(recorded, lasting),
    Brief: await replayAll(recorded, brief),
    Busy: await replayAll(recorded, busy),
    Contrived: await replayAll(contrived, lasting),
  };
  console.log(formatTable('In cross-validation', outcomes, mistakesOf));
}

void main();
