import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, XStack, YStack } from 'tamagui';

import { Caption, Measured } from '@/components/ui';
import { Scrubber } from '@/components/ui/Scrubber';
import { useFormats } from '@/hooks/useFormats';
import {
  anchorOf,
  draggedTo,
  nearest,
  nextBout,
  type Stretches,
} from '@/services/voices/stretches';
import type { Span } from '@/types/detection';
import type { NightReport } from '@/types/records';

import { SnoringStrip, STRIP_HEIGHT } from './SnoringStrip';

/** The frame stands clear of what it holds, so that a short bout is not hidden under it. */
const CLEARANCE = 4;

const Handle = styled(YStack, {
  width: 6,
  height: 32,
  marginHorizontal: -6,
  borderRadius: 'pill',
  backgroundColor: 'peach',
});

const Selection = styled(XStack, {
  position: 'absolute',
  top: -2,
  bottom: -2,
  alignItems: 'center',
  justifyContent: 'space-between',
  borderWidth: 2,
  borderRadius: 4,
  borderColor: 'peach',
  backgroundColor: 'peachTint',
});

export interface ChoosingProps {
  report: NightReport;
  stretches: Stretches;
  stretch: Span;
  onChange(stretch: Span): void;
}

/** A tap chooses the nearest bout, and a drag moves the nearer end of what is chosen. */
export function StretchChart(props: ChoosingProps & { spoken: string }) {
  const { report, stretches, stretch, spoken, onChange } = props;
  const { t } = useTranslation('voices', { keyPrefix: 'stretch' });
  const formats = useFormats();
  const anchor = useRef(stretch);
  const { night, elapsedSec } = report;

  function grab(position: number): void {
    anchor.current = anchorOf(stretches, stretch, position * elapsedSec);
  }

  return (
    <YStack gap="1">
      <Measured height={STRIP_HEIGHT}>
        {(width) => (
          <Scrubber
            width={width}
            label={t('spoken')}
            position={stretch.startSec / elapsedSec}
            spoken={spoken}
            onTouch={grab}
            onTap={(position) => onChange(nearest(stretches.bouts, position * elapsedSec))}
            onDrag={(position) =>
              onChange(draggedTo(stretches, anchor.current, position * elapsedSec))
            }
            onStep={(direction) => onChange(nextBout(stretches, stretch, direction))}
          >
            <SnoringStrip parts={stretches.parts} lengthSec={elapsedSec} width={width} />
            <Selection
              style={{
                left: (width * stretch.startSec) / elapsedSec - CLEARANCE,
                width: (width * stretch.durationSec) / elapsedSec + 2 * CLEARANCE,
              }}
            >
              <Handle />
              <Handle />
            </Selection>
          </Scrubber>
        )}
      </Measured>
      <XStack justifyContent="space-between" aria-hidden>
        {[0, elapsedSec / 2, elapsedSec].map((sec) => (
          <Caption key={sec} fontSize={11} maxFontSizeMultiplier={1.15}>
            {formats.nightTime(night, sec)}
          </Caption>
        ))}
      </XStack>
    </YStack>
  );
}
