import { execFileSync } from 'node:child_process';

import { sumOf } from '@/utils/numbers';

export function runTimed(program: string, args: string[]): { printed: string; cpuMs: number } {
  // Node cannot read a child's CPU time. The shell's `times` prints it on the second of two lines.
  const output = execFileSync('sh', ['-c', '"$@" && times', 'sh', program, ...args]);
  const lines = String(output).trim().split('\n');
  const times = [...lines.at(-1)!.matchAll(/(\d+)m([\d.]+)s/g)];
  const cpuMs = sumOf(times, ([, min, sec]) => 60_000 * Number(min) + 1000 * Number(sec));
  return { printed: lines.slice(0, -2).join('\n'), cpuMs };
}
