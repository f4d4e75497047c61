import type { Microphone, MicrophoneListener } from '@/types/adapters';

export class FakeMicrophone implements Microphone {
  readonly dbOffset = 100;
  /** Null while closed. */
  listener: MicrophoneListener | null = null;
  isFinishing = false;
  broken = false;
  openedWhileOpen = false;

  async open(listener: MicrophoneListener) {
    if (this.broken) throw new Error('The microphone cannot open');
    if (this.listener) this.openedWhileOpen = true;
    this.listener = listener;
  }

  async close(finishing?: Promise<unknown>) {
    this.listener = null;
    this.isFinishing = true;
    await finishing;
    this.isFinishing = false;
  }
}
