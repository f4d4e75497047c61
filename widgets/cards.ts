import { i18n } from '@/i18n';
import { currentFormats } from '@/i18n/formats';
import type { ScoreCard, StatusCard } from '@/modules/night-watch';
import { palette, scoreColor } from '@/theme/palette';
import type { LiveStatus } from '@/types/adapters';
import type { WidgetSnapshot } from '@/types/records';

// Surfaces are worded here, not natively, so that they follow the language chosen in the app.
const t = i18n.getFixedT(null, 'system');

export function statusCard(status: LiveStatus): StatusCard {
  const { startedAtMs, listensAtMs = null, snoreCount, paused } = status;
  const waiting = listensAtMs !== null;
  const doing = waiting ? 'live.waiting' : 'live.listening';
  return {
    startedAtMs,
    listensAtMs,
    title: t(paused ? 'live.paused' : doing),
    detail: waiting ? t('live.waitingDetail') : t('live.snoreCount', { snoreCount }),
    staleDetail: t('live.stale'),
    stopLabel: t('live.stop'),
    color: paused ? palette.peach : palette.periwinkle,
    channelName: t('channels.liveStatus'),
  };
}

export function scoreCard({ score, nightDate }: WidgetSnapshot): ScoreCard {
  const title = t('native.widget_title');
  if (score === null || nightDate === null) {
    const caption = t('native.widget_empty');
    return { score: null, title, caption, color: palette.text, spokenLabel: caption };
  }
  const { date } = currentFormats();
  return {
    score,
    title,
    caption: date(nightDate, 'medium'),
    color: scoreColor(score),
    spokenLabel: t('score.spoken', { score, date: date(nightDate, 'long') }),
  };
}
