import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import { driveApp, type App } from '@/tools/browser/app';

export { expect };

export const test = base.extend<{ app: App }>({
  /** An uncaught error in the page fails the test. */
  app: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    // Cut off from a dev server's socket, the page is not reloaded when a file is saved.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    await provide(driveApp(page));
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
});

/** Fails on whatever axe rates serious or critical on the screen in view. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(serious).toEqual([]);
}

/** Ends the night from the Sleep screen, as a sleeper does. */
export async function holdToStop({ screen }: App): Promise<void> {
  const confirm = screen.getByRole('button', { name: 'End night' });
  await screen.getByRole('button', { name: 'Hold to stop' }).hover();
  await screen.page().mouse.down();
  await confirm.waitFor();
  await screen.page().mouse.up();
  await confirm.click();
}
