import { millisecondsInDay } from 'date-fns/constants';

import { reportOf } from '@/data/night/report';
import { findRecording, listIdsWithClips } from '@/data/recordingQueries';
import { listLatestCorrectedIds } from '@/data/voiceQueries';
import type { Clip, NightReport, Standing } from '@/types/records';
import type { Voice, VoiceSettings } from '@/types/voices';
import { attempt } from '@/utils/attempt';

import type { ServiceContext } from '../context';
import type { Nights } from '../nights';
import { saveAnswer } from './choices';

/** A star says to keep a clip, whoever is heard in it. */
export function clipsToDrop({ uncountedClips }: NightReport, standing: Standing): Clip[] {
  return uncountedClips.filter((clip) => clip.standing === standing && !clip.starred);
}

/** Whose snoring is whose, and what becomes of the clips of snoring that is not the user's. */
export function createVoices(context: ServiceContext, nights: Nights) {
  const { database, stores, clock, nightsChanged } = context;

  /** Until this is called, the user can hear those clips and take back what was said. */
  async function dropUnwantedClips(nightId: string): Promise<void> {
    const report = await nights.report(nightId);
    if (!report) return;
    const { keepsOthersClips } = stores.settings.getState();
    await nights.dropClips([
      ...clipsToDrop(report, 'disowned'),
      ...(keepsOthersClips ? [] : clipsToDrop(report, 'otherVoice')),
    ]);
  }

  /** A Report is never left if the app is killed on it, or if it is never opened. */
  async function dropLeftoverClips(): Promise<void> {
    for (const id of await database.read(listLatestCorrectedIds)) await dropUnwantedClips(id);
  }

  void attempt(dropLeftoverClips);
  stores.session.subscribe(({ night }, before) => {
    if (night && !before.night) void attempt(dropLeftoverClips);
  });

  return {
    dropUnwantedClips,

    /** The settings to save. Sharing takes in last night, whose Report is often the reason for it. */
    sharingChange(sharesRoom: boolean): Partial<VoiceSettings> {
      const sleptAlone = stores.settings.getState().sharesRoom === false;
      const dayAgo = new Date(clock.now() - millisecondsInDay).toISOString();
      return { sharesRoom, sharedSince: sleptAlone ? dayAgo : null };
    },

    /** Rejects, changing nothing, if it cannot be saved. */
    async answer(recordingId: string, own: Voice[]): Promise<void> {
      const now = new Date(clock.now()).toISOString();
      const rememberedVoices = await database.write((db) => saveAnswer(db, recordingId, own, now));
      stores.settings.setState({ rememberedVoices });
      nightsChanged.call();
    },

    /** Of all nights. */
    async listOthersClips(): Promise<Clip[]> {
      const clips: Clip[] = [];
      for (const id of await database.read(listIdsWithClips)) {
        const recording = await database.read((db) => findRecording(db, id));
        if (!recording?.corrections.voiceChoice) continue;
        clips.push(...clipsToDrop(reportOf([recording]), 'otherVoice'));
      }
      return clips;
    },
  };
}
