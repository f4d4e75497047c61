/** A planned run of nights with and without one remedy. */
export interface Trial {
  id: string;
  factorId: string;
  startedAt: string;
  /** Null while it runs. */
  endedAt: string | null;
  /** For each night in turn, whether to use the remedy. */
  plan: boolean[];
  /** The nights confirmed so far, each by one of its recordings, since nights may join or split. */
  nights: { recordingId: string; withFactor: boolean }[];
}
