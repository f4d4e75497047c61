import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of the environment, and only the real one moves the time zone.
const { env } = runInThisContext('process');
const original = env.TZ;

afterEach(() => {
  if (original === undefined) delete env.TZ;
  else env.TZ = original;
});

export function setTimeZone(zone: string) {
  env.TZ = zone;
}
