import type { NoticeId } from '@/types/adapters';

import { changePhone } from '../standIns/phone';
import { clockTime, usePhone } from './usePhone';
import styles from './workbench.module.css';

const NAMES: Record<NoticeId | 'reminder', string> = {
  bedtime: 'Bedtime notice',
  wake: 'Wake-up notice',
  listeningStopped: '“Listening stopped” notice',
  reminder: 'Bedtime reminder',
};

/** The phone's clock, and the notices that are scheduled by it. */
export function Notices() {
  const { notices, lastNudge, nowMs, clockAheadMs } = usePhone();
  return (
    <ul aria-label="Clock and notices">
      <li className={styles.row}>
        <span>Phone’s clock</span>
        {clockAheadMs !== 0 && (
          <button onClick={() => changePhone({ clockAheadMs: 0 })}>Reset</button>
        )}
        <p>
          {new Date(nowMs).toLocaleDateString('en', { weekday: 'short' })} {clockTime(nowMs)}
        </p>
      </li>
      {notices.map(({ id, timeMs, sound }) => (
        <li key={id} className={styles.row}>
          <span>{NAMES[id]}</span>
          <p>
            {sound && 'with sound, '}
            {timeMs <= nowMs ? 'shown' : clockTime(timeMs)}
          </p>
        </li>
      ))}
      {lastNudge && (
        <li className={styles.row}>
          <span>Last nudge</span>
          <p>
            {lastNudge.level} {lastNudge.kind}, {clockTime(lastNudge.timeMs)}
          </p>
        </li>
      )}
    </ul>
  );
}
