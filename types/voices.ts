/** One of the two sleepers that a recording can tell apart. The numbers hold within it only. */
export type Voice = (typeof VOICES)[number];
export const VOICES = [1, 2] as const;

/** At most 64 whole numbers from −127 to 127, from which no sound can be rebuilt. */
export type Voiceprint = number[];

export interface VoiceChoice {
  /** The voices that are the user's: either, both or neither. */
  own: Voice[];
  /** False where the app recognised them from earlier answers. */
  byUser: boolean;
}

/** From the user's latest answers, oldest first. */
export interface RememberedVoices {
  own: Voiceprint[];
  others: Voiceprint[];
}
/** In each of the two lists. */
export const MAX_REMEMBERED_VOICES = 8;

export interface VoiceSettings {
  /** Null until the user has been asked. */
  sharesRoom: boolean | null;
  /** Set when a user who slept alone begins to share. The nights before it stay theirs. */
  sharedSince: string | null;
  keepsOthersClips: boolean;
  rememberedVoices: RememberedVoices;
}

export const DEFAULT_VOICE_SETTINGS: VoiceSettings = {
  sharesRoom: null,
  sharedSince: null,
  keepsOthersClips: true,
  rememberedVoices: { own: [], others: [] },
};
