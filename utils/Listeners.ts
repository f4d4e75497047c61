export class Listeners {
  calls = 0;
  private readonly listeners = new Set<() => void>();

  get size() {
    return this.listeners.size;
  }

  add = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  call() {
    this.calls++;
    for (const listener of [...this.listeners]) listener();
  }

  clear() {
    this.listeners.clear();
  }
}
