import { useState } from 'react';

import { stretchOfClip } from '@/services/voices/stretches';
import type { Claim } from '@/types/recordings';
import type { Clip, NightReport } from '@/types/records';

import { ClaimDialog } from './ClaimDialog';

interface DisownClipDialogProps {
  report: NightReport;
  /** The dialog is open while there is one. */
  clip: Clip | null;
  onClose(): void;
}

/** "Not my snore" for the episode that a clip is of. */
export function DisownClipDialog({ report, clip, onClose }: DisownClipDialogProps) {
  const [asked, setAsked] = useState<{ clip: Clip; claim: Claim } | null>(null);
  if (clip !== (asked?.clip ?? null)) {
    setAsked(clip && { clip, claim: { ...stretchOfClip(report, clip), isOwn: false } });
  }
  return <ClaimDialog report={report} claim={asked?.claim ?? null} onClose={onClose} />;
}
