import type { NoticeId } from '@/types/adapters';

import { changePhone } from '../standIns/phone';
import { clockTime, usePhone } from './usePhone';
import styles from './workbench.module.css';

const NAMES: Record<NoticeId, string> = {
  bedtime: 'Bedtime notice',
  wake: 'Wake-up notice',
  listeningStopped: '“Listening stopped” notice',
};

/** The phone's clock, and the notices that are scheduled by it. */
export function Notices() {
  const { notices, nowMs, clockAheadMs } = usePhone();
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
    </ul>
  );
}
