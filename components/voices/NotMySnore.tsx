import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Button, Overline, useSave } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { claimableSec, reclaimedSec, uncountedSec } from '@/services/voices/heardVoices';
import { nearest, stretchesOf } from '@/services/voices/stretches';
import type { Span } from '@/types/detection';
import type { Claim } from '@/types/recordings';
import type { NightReport } from '@/types/records';
import { overlaps, spanBetween } from '@/utils/spans';

import { ClaimDialog } from './ClaimDialog';
import { StretchPicker } from './StretchPicker';

interface NotMySnoreProps {
  report: NightReport;
  /** Choosing begins at the bout nearest this moment. */
  atSec: number;
}

function Choosing({ report, atSec, onClaim }: NotMySnoreProps & { onClaim(claim: Claim): void }) {
  const { t } = useTranslation('voices');
  const stretches = useMemo(() => stretchesOf(report), [report]);
  const [chosen, setChosen] = useState<Span>(() => nearest(stretches.bouts, atSec));
  // The night can be trimmed while this is open.
  const stretch = stretches.bouts.some((bout) => overlaps(bout, chosen))
    ? chosen
    : nearest(stretches.bouts, chosen.startSec);
  const claims = [false, true].map((isOwn) => ({ ...stretch, isOwn }));

  return (
    <>
      <Overline role="heading" aria-level={2}>
        {t('stretch.title')}
      </Overline>
      <StretchPicker report={report} stretches={stretches} stretch={stretch} onChange={setChosen} />
      {claims
        .filter((claim) => claimableSec(report, claim) > 0)
        .map((claim) => (
          <Button
            key={String(claim.isOwn)}
            compact
            variant={claim.isOwn ? 'secondary' : 'danger'}
            label={t(claim.isOwn ? 'claim.own.action' : 'claim.notOwn.action')}
            onPress={() => onClaim(claim)}
          />
        ))}
    </>
  );
}

function PutBack({ report }: { report: NightReport }) {
  const { t } = useTranslation('voices', { keyPrefix: 'putBack' });
  const { nights } = useServices();
  const formats = useFormats();
  const save = useSave();
  const removedSec = uncountedSec(report, 'disowned');
  const addedSec = useMemo(() => reclaimedSec(report), [report]);
  if (removedSec + addedSec === 0) return null;
  const stretch = spanBetween(0, report.elapsedSec);
  return (
    <Button
      compact
      variant="text"
      icon="arrow-undo-outline"
      label={addedSec > 0 ? t('all') : t('removed', { time: formats.duration(removedSec) })}
      onPress={() =>
        void save(nights.correct(report.night.id, { kind: 'claim', stretch, isOwn: null }))
      }
    />
  );
}

/** Says whose a stretch of snoring is, and takes that back. Its picker stands in for `children`. */
export function NotMySnore({
  report,
  atSec,
  children,
}: NotMySnoreProps & { children?: ReactNode }) {
  const { t } = useTranslation(['voices', 'common']);
  const { playback } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [claim, setClaim] = useState<Claim | null>(null);
  const hasSnoring =
    report.episodes.length > 0 ||
    report.uncountedEpisodes.some(({ standing }) => standing !== 'awake');
  const opens = report.episodes.length > 0 ? 'notMySnore' : 'mySnore';

  function toggle(): void {
    playback.stop();
    setIsOpen(!isOpen);
  }

  if (!hasSnoring) return children;
  return (
    <>
      {isOpen ? <Choosing report={report} atSec={atSec} onClaim={setClaim} /> : children}
      <YStack marginVertical={-8}>
        {/* One button both opens and closes the picker, so a screen reader keeps its place. */}
        <Button
          compact
          variant="text"
          icon={isOpen ? undefined : 'people-outline'}
          label={t(isOpen ? 'common:cancel' : opens)}
          accessibilityHint={isOpen ? undefined : t('stretch.opens')}
          onPress={toggle}
        />
        {!isOpen && <PutBack report={report} />}
      </YStack>
      <ClaimDialog
        report={report}
        claim={claim}
        onSaved={() => setIsOpen(false)}
        onClose={() => setClaim(null)}
      />
    </>
  );
}
