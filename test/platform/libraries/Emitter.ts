type Listener = (payload: any) => void;

export class Emitter {
  private readonly entries = new Set<{ event: string; listener: Listener }>();

  addListener(event: string, listener: Listener) {
    const entry = { event, listener };
    this.entries.add(entry);
    return { remove: () => void this.entries.delete(entry) };
  }

  emit(event: string, payload?: unknown) {
    for (const entry of [...this.entries]) if (entry.event === event) entry.listener(payload);
  }
}
