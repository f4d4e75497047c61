import { useFonts } from 'expo-font';
import { useState, type CSSProperties } from 'react';
import { useStore } from 'zustand';

import { fontFiles } from '@/theme/fonts';
import { palette } from '@/theme/palette';
import type { SurfaceCommand } from '@/types/adapters';

import { changePhone, phone } from '../standIns/phone';
import { sendCommand } from '../standIns/surfaces';
import { Notices } from './Notices';
import { SoundActions } from './SoundActions';
import { Switches } from './Switches';
import { HomeScreen, LockScreen, Widget } from './SystemScreens';
import styles from './workbench.module.css';

const colours: CSSProperties = Object.fromEntries(
  Object.entries(palette).map(([name, colour]) => [`--${name}`, colour]),
);

/** The app has a window of its own, so its dialogs and measurements are those of a phone. */
function AppFrame() {
  const [src] = useState(location.href);

  /** The address bar follows the app, so that a reload comes back to the same screen. */
  function followAddress({ contentWindow: app }: HTMLIFrameElement): void {
    const follow = () => history.replaceState(null, '', app?.location.href);
    app?.navigation.addEventListener('currententrychange', follow);
    follow();
  }

  return (
    <iframe title="Hushmoon" src={src} onLoad={(event) => followAddress(event.currentTarget)} />
  );
}

/** What a wide window shows: a phone with the app on it, and the panel of stand-ins. */
export function Workbench() {
  useFonts(fontFiles);
  const [running, setRunning] = useState(true);
  const locked = useStore(phone, (state) => state.locked);

  function forceQuit(): void {
    setRunning(false);
    history.replaceState(null, '', '/');
  }

  /** The system launches an app that is not running. Only Start brings it to the front. */
  function command(name: SurfaceCommand['name']): void {
    sendCommand(name);
    setRunning(true);
    if (name === 'start') changePhone({ locked: false });
  }

  return (
    <main className={styles.workbench} style={colours}>
      <div className={styles.phone}>
        <div inert={locked}>
          {running ? <AppFrame /> : <HomeScreen onOpen={() => setRunning(true)} />}
        </div>
        {locked && <LockScreen onStop={() => command('stop')} />}
      </div>

      <aside className={styles.panel} aria-label="Stand-ins">
        <header>
          <h1>Hushmoon in the browser</h1>
          <p>The real app, detector and database, on a stand-in phone.</p>
        </header>
        <SoundActions key={String(running)} />
        <section>
          <h2>System</h2>
          <div className={styles.pair}>
            <Widget />
            <div className={styles.stack}>
              <button onClick={() => command('start')}>One-tap start</button>
              <button disabled={locked} onClick={() => changePhone({ locked: true })}>
                Lock the phone
              </button>
              <button disabled={!running} onClick={forceQuit}>
                Force-quit the app
              </button>
            </div>
          </div>
          <Notices />
        </section>
        <Switches />
      </aside>
    </main>
  );
}
