import { useState } from 'react';

import type { Controls } from '../controls';
import { ACTIONS } from './actions';
import styles from './workbench.module.css';

export function SoundActions() {
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState('Sound joins the running night, or starts one.');

  async function run(action: (app: Controls) => Promise<unknown>): Promise<void> {
    const app = window.hushmoon;
    if (!app) return setOutcome('Open the app first.');
    setBusy(true);
    setOutcome(await action(app).then(() => 'Done.', String));
    setBusy(false);
  }

  return (
    <section>
      <h2>Nights</h2>
      <div className={styles.pair}>
        {Object.entries(ACTIONS).map(([label, action]) => (
          <button key={label} disabled={busy} onClick={() => void run(action)}>
            {label}
          </button>
        ))}
      </div>
      <p role="status">{busy ? 'Working…' : outcome}</p>
    </section>
  );
}
