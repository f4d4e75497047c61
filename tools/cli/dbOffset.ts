/** A file says nothing about its microphone, so full scale is taken to be 100 dB. */
export const RECORDING_DB_OFFSET = 100;
