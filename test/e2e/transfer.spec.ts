import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';

async function saveWith(page: Page, name: string) {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name }).click();
  return readFile(await (await downloading).path());
}

async function restore(page: Page, buffer: Buffer) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore a backup' }).click();
  await (await choosing).setFiles({ name: 'file', mimeType: 'application/octet-stream', buffer });
}

test('a backup restored into an empty app equals the original, and a bad file changes nothing', async ({
  app,
  page,
}) => {
  const nights = [
    { daysAgo: 1, clips: 2, factorIds: ['alcohol'], note: '=코가 막힘' },
    { daysAgo: 20, clips: 1 },
  ];
  const settings = { delayMin: 45, clipRetentionDays: 7 };
  const ids = await app.open({ path: '/settings', nights, settings });
  const reports = () => Promise.all(ids.map((id) => app.report(id)));
  const outcome = (text: string) => page.getByRole('alert').filter({ hasText: text });
  const original = await reports();

  await page.getByRole('button', { name: 'Backup and export' }).click();
  await expect(page.getByText('would take the copy off this phone')).toBeVisible();
  const backup = await saveWith(page, 'Save a backup');
  await expect(outcome('2 nights and 3 clips')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await page.getByRole('button', { name: 'Backup and export' }).click();

  await restore(page, backup.subarray(0, -100));
  await expect(outcome('That backup is incomplete')).toBeVisible();
  await restore(page, Buffer.from('A shopping list'));
  await expect(outcome('not a Hushmoon backup')).toBeVisible();
  expect(await app.listNights()).toEqual([]);

  await restore(page, backup);
  await expect(page.getByText('deletes clips from 1 night now')).toBeVisible();
  await page.getByRole('button', { name: 'Keep forever' }).click();
  await expect(outcome('Added 2 nights and 3 clips.')).toBeVisible();
  await restore(page, backup);
  await expect(outcome('Everything in it was already here.')).toBeVisible();
  await app.relaunch();
  expect(await reports()).toEqual(original);
});

test('a starred clip is saved as a file, after a word about cloud folders', async ({
  app,
  page,
}) => {
  const [id] = await app.open({ nights: [{ daysAgo: 1, clips: 1 }] });
  await app.goTo(`/night/${id}`);
  await page.getByRole('checkbox', { name: /^Star clip/ }).click();
  await page.getByRole('button', { name: 'Save as audio file' }).click();
  await expect(page.getByText('would take the copy off this phone')).toBeVisible();
  const file = await saveWith(page, 'Pick a folder');
  await expect(page.getByText('The clip was saved.')).toBeVisible();
  expect(file).toHaveLength((await app.report(id!))!.clips[0]!.sizeBytes);
});

test('nights are saved as a CSV whose notes stay text', async ({ app, page }) => {
  const night = { daysAgo: 1, hours: 2, snoreMin: 36, meanDb: 55, clips: 0, note: '=코가 막힘' };
  await app.open({ path: '/transfer', nights: [night] });
  const [headings, row] = String(await saveWith(page, 'Save nights as CSV')).split('\r\n');
  expect(headings).toMatch(/^\uFEFFNight,Start,End,/);
  expect(row).toMatch(/,Finished,80,120,36,30,55,.*,"'=코가 막힘",/);
});

test('the summary for a doctor follows the chosen period, and its overview prints on one page', async ({
  app,
  page,
  context,
}) => {
  await app.open({ path: '/summary', history: 40 });
  await expect(page.getByText(/^Snoring was heard on 29 of 30 nights/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'The worst night' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Factor Alcohol/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: '14' }).click();
  await expect(page.getByText(/^Snoring was heard on 13 of 14 nights/)).toBeVisible();
  await page.getByRole('switch', { name: 'Include my notes' }).click();
  await page.getByRole('button', { name: 'Save as PDF' }).click();
  await expect(page.getByText('It holds your notes')).toBeVisible();
  const sheets = await context.newPage();
  await sheets.setContent((await page.locator('#printout').getAttribute('srcdoc'))!);
  await expect(sheets.getByText('Dinner with friends')).toBeVisible();
  for (const format of ['A4', 'Letter']) {
    expect(String(await sheets.pdf({ format })).match(/\/Type \/Page\b/g)).toHaveLength(2);
  }
});
