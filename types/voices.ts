/** One of the two sleepers that a recording can tell apart. The numbers hold within it only. */
export type Voice = 1 | 2;

/** At most 64 whole numbers from −127 to 127, from which no sound can be rebuilt. */
export type Voiceprint = number[];
export const MAX_VOICEPRINT_LENGTH = 64;

export interface VoiceChoice {
  /** The voices that are the user's: either, both or neither. */
  own: Voice[];
  /** False where the app recognised them from earlier answers. */
  byUser: boolean;
}

export interface VoiceSettings {
  /** Null until the user has been asked. */
  sharesRoom: boolean | null;
  keepsOthersClips: boolean;
  rememberedVoices: { own: Voiceprint[]; others: Voiceprint[] };
}

export const DEFAULT_VOICE_SETTINGS: VoiceSettings = {
  sharesRoom: null,
  keepsOthersClips: true,
  rememberedVoices: { own: [], others: [] },
};
