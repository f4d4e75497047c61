import { useStore } from 'zustand';

import { changePhone, NEW_PHONE, phone, type PhoneState } from '../standIns/phone';
import styles from './workbench.module.css';

interface SwitchProps<Key extends keyof PhoneState> {
  label: string;
  name: Key;
  on: PhoneState[Key];
  off?: PhoneState[Key];
}

function Switch<Key extends keyof PhoneState>({
  label,
  name,
  on,
  off = NEW_PHONE[name],
}: SwitchProps<Key>) {
  const checked = useStore(phone, (state) => JSON.stringify(state[name]) === JSON.stringify(on));
  return (
    <label className={styles.row}>
      <input
        type="checkbox"
        checked={checked}
        onChange={() => changePhone({ [name]: checked ? off : on })}
      />
      {label}
    </label>
  );
}

export function Switches() {
  return (
    <section>
      <h2>What if</h2>
      <div className={styles.switches}>
        <Switch label="Microphone denied" name="microphone" on="denied" off="granted" />
        <Switch label="Notifications denied" name="notifications" on="denied" off="granted" />
        <Switch label="In a phone call" name="inCall" on />
        <Switch label="Synthesised room" name="quietRoom" on />
        <Switch label="Battery low" name="battery" on={{ level: 0.12, charging: false }} />
        <Switch label="Battery optimised" name="batteryOptimised" on />
        <Switch label="Storage low" name="freeBytes" on={50e6} />
        <Switch label="Storage full" name="freeBytes" on={0} />
      </div>
    </section>
  );
}
