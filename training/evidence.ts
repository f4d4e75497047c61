// Lets calibrate.py fit its weights to the very evidence that the app computes.
import { readFileSync } from 'node:fs';

import { evidenceFor, toLogOdds } from '@/detection/classifier/rhythmEvidence';

const STDIN = 0;

const scenes: [tick: number, power: number, snore: number][][] = JSON.parse(
  readFileSync(STDIN, 'utf8'),
);
const evidence = scenes.flatMap((scene) => {
  const heard = scene.map(([tick, power, snore]) => ({ tick, power, logOdds: toLogOdds(snore) }));
  return heard.map((frame) => evidenceFor(frame, heard));
});
console.log(JSON.stringify(evidence));
