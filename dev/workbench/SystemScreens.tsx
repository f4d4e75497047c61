import { Moon } from '@/components/ui';
import { i18n } from '@/i18n';
import { currentFormats } from '@/i18n/formats';
import type { LiveStatus } from '@/types/adapters';
import { scoreCard, statusCard } from '@/widgets/cards';

import { changePhone } from '../standIns/phone';
import { clockTime, usePhone } from './usePhone';
import styles from './workbench.module.css';

export function Widget() {
  const { score, title, caption, color } = scoreCard(usePhone().snapshot);
  return (
    <figure className={styles.widget} aria-label="Widget">
      <h3>{title}</h3>
      <strong style={{ color }}>{score ?? '—'}</strong>
      <p>{caption}</p>
    </figure>
  );
}

function LiveActivity({ status, onStop }: { status: LiveStatus; onStop(): void }) {
  const { title, detail, stopLabel } = statusCard(status);
  const { nowMs } = usePhone();
  const timerMs = status.listensAtMs ? status.listensAtMs - nowMs : nowMs - status.startedAtMs;
  return (
    <article aria-label="Live Activity">
      <Moon size={48} halo={false} />
      <div>
        <h3>
          {title} <time>{currentFormats().timer(Math.max(0, Math.floor(timerMs / 1000)))}</time>
        </h3>
        <p>{detail}</p>
      </div>
      <button onClick={onStop}>{stopLabel}</button>
    </article>
  );
}

export function LockScreen({ onStop }: { onStop(): void }) {
  const { nowMs, liveStatus, notices } = usePhone();
  const due = notices.filter(({ timeMs }) => timeMs <= nowMs);
  return (
    <section className={styles.systemScreen} aria-label="Lock Screen">
      <time className={styles.clock}>{clockTime(nowMs)}</time>
      {liveStatus && <LiveActivity status={liveStatus} onStop={onStop} />}
      {due.map(({ id }) => (
        <article key={id}>
          <Moon size={48} halo={false} />
          <div>
            <h3>{i18n.t(`system:notices.${id}.title`)}</h3>
            <p>{i18n.t(`system:notices.${id}.body`)}</p>
          </div>
        </article>
      ))}
      <button onClick={() => changePhone({ locked: false })}>Unlock</button>
    </section>
  );
}

export function HomeScreen({ onOpen }: { onOpen(): void }) {
  return (
    <section className={styles.systemScreen} aria-label="Home Screen">
      <Moon size={120} />
      <button onClick={onOpen}>Open Hushmoon</button>
    </section>
  );
}
