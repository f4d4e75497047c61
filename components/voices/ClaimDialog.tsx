import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreChange } from '@/components/report/ScoreChange';
import { Caption, ConfirmDialog, haptics, Notice } from '@/components/ui';
import { usePreviewQuery } from '@/hooks/queries/usePreviewQuery';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { unbroken } from '@/i18n/formats';
import { clipsToDrop } from '@/services/voices';
import { claimableSec } from '@/services/voices/heardVoices';
import type { Claim } from '@/types/recordings';
import type { NightReport } from '@/types/records';
import { endOf } from '@/utils/spans';

interface Question {
  claim: Claim;
  before: NightReport;
  after?: NightReport;
}

const correctionOf = ({ isOwn, ...stretch }: Claim) => ({ kind: 'claim' as const, stretch, isOwn });

/** The score counts mean loudness, so less snoring can score higher and more can score lower. */
function Surprise({ claim, before: { night: before }, after }: Question) {
  const { t } = useTranslation('voices', { keyPrefix: 'claim' });
  const formats = useFormats();
  const rise = (after?.night.score ?? NaN) - (before.score ?? NaN);
  if (!after || !(claim.isOwn ? rise < 0 : rise > 0)) return null;
  const [from, to] = [before, after.night].map(({ meanDb }) => formats.number(meanDb!, 1));
  const message = t(claim.isOwn ? 'own.whyLower' : 'notOwn.whyHigher', { from, to });
  return <Notice urgent tone="warm" icon="information-circle-outline" message={message} />;
}

interface ClaimDialogProps {
  report: NightReport;
  /** The dialog is open while there is one. */
  claim: Claim | null;
  onSaved?(): void;
  onClose(): void;
}

/** Shows what "Not my snore" or "This was me" would do, and does it if the user agrees. */
export function ClaimDialog({ report, claim, onSaved, onClose }: ClaimDialogProps) {
  const { t } = useTranslation('voices', { keyPrefix: 'claim' });
  const formats = useFormats();
  const { nights, playback } = useServices();
  const preview = usePreviewQuery(report.night, claim && correctionOf(claim)).data;

  // The question is worded once, so that it holds still while the night changes under it.
  const [asked, setAsked] = useState<Question | null>(null);
  if (claim && claim !== asked?.claim) setAsked({ claim, before: report });
  else if (claim && asked && preview && !asked.after) setAsked({ ...asked, after: preview });
  if (!asked) return null;

  const { before, after } = asked;
  const kind = asked.claim.isOwn ? 'own' : 'notOwn';
  const time = unbroken(formats.duration(claimableSec(before, asked.claim)));
  const [from, to] = [asked.claim.startSec, endOf(asked.claim)].map((sec) =>
    unbroken(formats.nightTime(before.night, sec)),
  );
  const [doomed = 0, doomedBefore = 0] = [after ?? before, before].map(
    (each) => clipsToDrop(each, 'disowned').length,
  );
  const count = doomed - doomedBefore;

  return (
    <ConfirmDialog
      danger={kind === 'notOwn'}
      visible={claim !== null}
      title={t(`${kind}.title`)}
      message={t(`${kind}.${from === to ? 'at' : 'between'}`, { time, from, to })}
      confirmLabel={t(`${kind}.confirm`)}
      onConfirm={async () => {
        playback.stop();
        await nights.correct(before.night.id, correctionOf(asked.claim));
        haptics.success();
        onSaved?.();
      }}
      onClose={onClose}
    >
      <ScoreChange before={before.night} after={after?.night} />
      <Surprise {...asked} />
      <Caption>{count > 0 ? t('undoWithClips', { count }) : t('undo')}</Caption>
    </ConfirmDialog>
  );
}
