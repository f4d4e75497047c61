import type { Page } from '@playwright/test';

import type { Controls } from '@/dev/controls';
import type { PhoneState } from '@/dev/standIns/phone';
import type { Settings } from '@/types/settings';

/** Wide enough for the panel and the Lock Screen. */
export const WORKBENCH_VIEWPORT = { width: 900, height: 900 };

export interface Setup {
  path?: string;
  /** Leaves the first-launch cards unseen and the permissions unasked. */
  fresh?: boolean;
  phone?: Partial<PhoneState>;
  settings?: Partial<Settings>;
  nights?: Parameters<Controls['addNights']>[0];
  /** How many nights of the sample history to load. */
  history?: number;
}

type RemoteControls = {
  [Name in keyof Controls]: (
    ...args: Parameters<Controls[Name]>
  ) => Promise<Awaited<ReturnType<Controls[Name]>>>;
};

export type App = ReturnType<typeof driveApp>;

/** Every member of `window.hushmoon`, called from Node, and the ways to launch the app. */
export function driveApp(page: Page) {
  const inWorkbench = page.viewportSize()?.width === WORKBENCH_VIEWPORT.width;
  const screen = (inWorkbench ? page.frameLocator('iframe') : page).locator('body');

  async function launchAt(url: string): Promise<void> {
    await page.goto(url);
    await page.waitForFunction(() => Boolean(window.hushmoon));
  }

  const launcher = {
    /** The app's own window: the page, or the phone in the workbench. */
    screen,
    /** Resolves with the ids of the nights that it added. */
    async open({ path, fresh, phone, settings, nights, history }: Setup = {}): Promise<string[]> {
      await launchAt((fresh && path) || '/');
      const allowed = fresh ? 'undetermined' : 'granted';
      await app.setPhone({
        quietRoom: true,
        microphone: allowed,
        notifications: allowed,
        ...phone,
      });
      const ids = [
        ...(nights ? await app.addNights(nights) : []),
        ...(history ? await app.loadSampleHistory(history) : []),
      ];
      await app.setSettings({ onboardingDone: !fresh, ...settings });
      if (fresh) return ids;
      await screen.getByRole('tablist').first().waitFor();
      if (path) await app.goTo(path);
      return ids;
    },
    /** Force-quits the app. The phone's Lock Screen, widget and notices stay as they were. */
    relaunch: (path = '/') => launchAt(path),
  };

  const app = new Proxy(launcher as typeof launcher & RemoteControls, {
    get(target, name: string) {
      if (name in target || name === 'then') return Reflect.get(target, name);
      return (...args: unknown[]) =>
        page.evaluate((call) => Reflect.get(window.hushmoon!, call.name)(...call.args), {
          name,
          args,
        });
    },
  });
  return app;
}
