import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { WORKBENCH_VIEWPORT } from '@/tools/browser/app';

test.use({ viewport: WORKBENCH_VIEWPORT });

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const liveActivity = (page: Page) => page.getByRole('article', { name: 'Live Activity' });
const widgetScore = (page: Page) =>
  page.getByRole('figure', { name: 'Widget' }).getByRole('strong');

test('acceptance check 7: Stop on the Lock Screen finishes the night, and the widget shows its score', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(widgetScore(page)).toHaveText('—');
  await app.screen.getByRole('button', { name: 'Start Sleep' }).click();
  await expect(page).toHaveURL('/sleep');

  await press(page, 'Lock the phone');
  await app.feedQuiet(15);
  await app.feedSound('snoring', 60);
  await app.feedQuiet(15);
  await expect(liveActivity(page)).toContainText('Snore count: 1');
  await expect(liveActivity(page)).toContainText(/Listening 31:\d\d/);

  await page.getByLabel('In a phone call').check();
  await expect(liveActivity(page)).toContainText('Listening paused');
  await page.getByLabel('In a phone call').uncheck();
  await expect(liveActivity(page)).not.toContainText('paused');

  await press(page, 'Stop');
  await expect(liveActivity(page)).toBeHidden();
  const [night] = await app.listNights();
  expect(night.state).toBe('finished');
  expect(night.score).toBeGreaterThan(0);
  await expect(widgetScore(page)).toHaveText(String(night.score));
  expect(await app.state()).toMatchObject({ microphoneOpen: false, phone: { notices: [] } });

  await test.step('the next open shows the Report, even after a kill', async () => {
    await press(page, 'Force-quit the app');
    await press(page, 'Unlock');
    await expect(widgetScore(page)).toHaveText(String(night.score));
    await press(page, 'Open Hushmoon');
    await expect(page).toHaveURL(`/night/${night.id}`);
  });

  await test.step('the widget forgets a deleted night', async () => {
    await app.screen.getByRole('button', { name: 'Delete Night' }).click();
    await app.screen.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(widgetScore(page)).toHaveText('—');
  });
});

test('acceptance check 10: a force-quit leaves an interrupted night with a "Partial night" report', async ({
  app,
  page,
}) => {
  await app.open();
  await app.start();
  await app.feedQuiet(1);
  await app.feedSound('snoring', 20);
  await app.feedQuiet(35);
  const { id, elapsedSec } = (await app.state()).session.night;

  await press(page, 'Force-quit the app');
  await press(page, 'Lock the phone');
  await expect(liveActivity(page), 'what the killed app left behind').toBeVisible();
  await press(page, 'Unlock');
  await press(page, 'Open Hushmoon');

  await expect(page).toHaveURL(`/night/${id}`);
  await expect(app.screen.getByText('Partial night').filter({ visible: true })).toBeVisible();
  const report = await app.report(id);
  expect(report.night).toMatchObject({ state: 'interrupted', score: expect.any(Number) });
  expect(report.elapsedSec).toBeGreaterThan(elapsedSec - 30);
  expect(report.clips).toHaveLength(1);
  await expect(widgetScore(page)).toHaveText(String(report.night.score));
  expect((await app.state()).phone).toMatchObject({ liveStatus: null, notices: [] });
});

test('one-tap start works from a cold launch, and a second tap shows the same night', async ({
  app,
  page,
}) => {
  await app.open();
  await press(page, 'Force-quit the app');
  await press(page, 'One-tap start');
  await expect(page).toHaveURL('/sleep');
  const { id } = (await app.state()).session.night;

  await app.screen.getByRole('button', { name: 'Go to Tonight' }).click();
  await expect(page).toHaveURL('/');
  await press(page, 'One-tap start');
  await expect(page).toHaveURL('/sleep');
  expect(await app.state()).toMatchObject({ microphoneOpen: true, session: { night: { id } } });
});

test('one-tap start leads to the explanation before onboarding, and without the microphone', async ({
  app,
  page,
}) => {
  await app.open({ fresh: true });
  await press(page, 'One-tap start');
  await expect(app.screen.getByText('Finish these steps')).toBeVisible();

  await app.setSettings({ onboardingDone: true });
  await app.screen.getByRole('tab', { name: 'Settings' }).click();
  await page.getByLabel('Microphone denied').check();
  await press(page, 'One-tap start');
  await expect(page).toHaveURL('/');
  await expect(app.screen.getByText('Microphone access is off')).toBeVisible();
  expect(await app.state()).toMatchObject({ microphoneOpen: false, session: { night: null } });
});

test.describe(() => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('neither a URL nor a stale command opens the microphone', async ({ app, page }) => {
    const idle = { microphoneOpen: false, session: { phase: 'idle', startsAnswered: 0 } };
    await app.open();
    await app.setPhone({ commands: [{ name: 'start', issuedAtMs: Date.now() - 10 * 60_000 }] });
    await expect.poll(app.state).toMatchObject({ ...idle, phone: { commands: [] } });

    for (const url of ['/sleep?command=start', '/start', '/sound-check']) {
      await app.relaunch(url);
      await expect(page.getByRole('button').first()).toBeVisible();
      // Opening the microphone begins with fetching the model.
      await page.waitForLoadState('networkidle');
      expect(await app.state(), url).toMatchObject(idle);
    }
  });
});
