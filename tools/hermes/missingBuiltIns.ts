// What React Native's Hermes has, and the last release of the command line lacks.

declare function print(...values: unknown[]): void;

function at<T>(this: T[], index: number): T | undefined {
  return this[index < 0 ? this.length + index : index];
}

Reflect.defineProperty(Array.prototype, 'at', { value: at });
Object.assign(globalThis, { console: { warn: (error: Error) => print(error.stack ?? error) } });

export {};
