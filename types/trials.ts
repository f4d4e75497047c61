/** A night whose Report the user has answered. It counts only while its tag agrees with the plan. */
export interface TrialNight {
  /** One of the night's recordings, since nights may join or split. */
  recordingId: string;
  /** What the plan asked for. */
  withFactor: boolean;
  answeredAt: string;
}

/** A planned run of nights with and without one remedy. At most one runs at a time. */
export interface Trial {
  id: string;
  factorId: string;
  startedAt: string;
  /** When it began or was last taken up again. Earlier nights had no plan. */
  runningSince: string;
  /** Null while it runs. */
  endedAt: string | null;
  /** It ended before its plan did. */
  stoppedEarly: boolean;
  /** How many times nights were added to the plan. Each makes a verdict harder to reach. */
  extensions: number;
  /** For each night in turn, whether to use the remedy. */
  plan: boolean[];
  nights: TrialNight[];
}
