import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';

/** Its events carry their own times, so that its speed holds however busy the machine is. */
async function swipeLeft(page: Page, { restingSteps = 0 } = {}) {
  const input = await page.context().newCDPSession(page);
  const startSec = Date.now() / 1000;
  const types = ['mousePressed', ...Array(8 + restingSteps).fill('mouseMoved'), 'mouseReleased'];
  for (const [step, type] of types.entries()) {
    const place = { x: 340 - 30 * Math.min(step, 9), y: 300, timestamp: startSec + step * 0.016 };
    await input.send('Input.dispatchMouseEvent', { type, button: 'left', ...place });
  }
}

test('acceptance check 1: a fresh install starts empty', async ({ app, page }) => {
  const heading = (name: string) => page.getByRole('heading', { name });
  const permissions = async () => {
    const { microphone, notifications } = (await app.state()).phone;
    return [microphone, notifications];
  };
  await app.open({ fresh: true });

  await expect(heading('Do you snore?')).toBeInViewport();
  await expectAccessible(page);
  await swipeLeft(page);
  await expect(heading('Private by design')).toBeInViewport({ ratio: 1 });
  // A double tap must not pass over the disclaimer.
  await page.getByRole('button', { name: 'Next' }).dblclick();
  await expect(page.getByText(/not a medical device.*sleep apnea.*doctor/)).toBeInViewport();
  await page.getByRole('button', { name: 'Next' }).click();

  await expect(heading('Let it listen')).toBeVisible();
  expect(await permissions()).toEqual(['undetermined', 'undetermined']);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(heading('Gentle chimes')).toBeVisible();
  expect(await permissions()).toEqual(['granted', 'undetermined']);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('No nights yet')).toBeVisible();
  expect(await permissions()).toEqual(['granted', 'granted']);
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('Your first night will appear here.')).toBeVisible();

  await app.relaunch('/onboarding');
  await expect(page.getByText('No nights yet')).toBeVisible();
});

test('acceptance check 2: a denied microphone hides Start', async ({ app, page }) => {
  const start = page.getByRole('button', { name: 'Start Sleep' });
  await app.open({ fresh: true, phone: { answer: 'denied' } });
  for (const name of ['Next', 'Next', 'Next', 'Continue', 'Continue']) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await expect(page.getByText(/needs the microphone to hear snoring/)).toBeVisible();
  await expect(start).toHaveCount(0);
  await expectAccessible(page);
  expect(await app.start()).toBe('microphoneDenied');

  page.once('dialog', (phoneSettings) => phoneSettings.accept());
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await expect(start).toBeEnabled();
  await expect(page.getByText('Microphone access is off')).toHaveCount(0);
});

test('a slow drag turns a card, but no link or system Start gets past the first launch', async ({
  app,
  page,
}) => {
  await app.open({ fresh: true, path: '/sound-check' });
  await expect(page.getByRole('heading', { name: 'Do you snore?' })).toBeVisible();
  await swipeLeft(page, { restingSteps: 25 });
  await expect(page.getByRole('heading', { name: 'Private by design' })).toBeInViewport({
    ratio: 1,
  });

  await app.sendCommand('start');
  await expect(page.getByRole('alert')).toContainText('Finish these steps');
  expect(await app.state()).toMatchObject({ microphoneOpen: false, session: { night: null } });
});
