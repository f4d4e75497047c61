import './missingBuiltIns';

import { playNight } from './playNight';
import { replaying, type Tape, toValues } from './tape';

export interface Job {
  tape: Tape;
  seconds: number;
  /** Every buffer's content. Only the taped graphs and the clips' filter read the samples. */
  sound: string;
}

declare const JOB: Job;
declare function print(text: string): void;

const { buffer } = toValues(JOB.sound).slice();
let secondsLeft = JOB.seconds;

playNight({
  ...replaying(JOB.tape),
  nextBuffer: () => (secondsLeft-- > 0 ? buffer : undefined),
}).then(
  (stored) => print(JSON.stringify(stored)),
  (error: Error) => print(String(error.stack)),
);
