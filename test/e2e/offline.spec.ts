import { expect, holdToStop, test } from './support';

test('acceptance check 11: a full night and every tab work with no request leaving the app', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  // The app's own files stand for the bundle on a phone. Anything else is refused, and recorded.
  const left: string[] = [];
  const isForeign = (url: URL) => url.host !== new URL(baseURL).host;
  await context.route(isForeign, (route) => {
    left.push(route.request().url());
    return route.abort('internetdisconnected');
  });
  await context.routeWebSocket(isForeign, (socket) => void left.push(socket.url()));
  context.on('request', (request) => request.method() === 'GET' || left.push(request.url()));

  await app.open({ history: 12 });
  await page.getByRole('button', { name: 'Start Sleep' }).click();
  await expect(page).toHaveURL('/sleep');
  await app.feedNight({ hours: 7, snoreShare: 0.03 });
  await holdToStop(app);

  await page.getByRole('button', { name: 'Play clip' }).first().click();
  await expect.poll(async () => (await app.state()).playback.positionSec).toBeGreaterThan(0);
  const [night] = await app.listNights();
  expect(night.state).toBe('finished');
  expect(night.snorePct).toBeCloseTo(3, 0);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  for (const [tab, text] of [
    ['History', 'Partial night'],
    ['Insights', 'Nasal strip'],
    ['Settings', 'Delete all data'],
    ['Tonight', 'of snoring'],
  ]) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }
  expect(left).toEqual([]);

  await test.step('a request that did leave would have been seen', async () => {
    const ownServerAsOtherOrigin = `http://other.localhost:${new URL(baseURL).port}/`;
    await page.evaluate((url) => fetch(url).catch(() => {}), ownServerAsOtherOrigin);
    expect(left).toEqual([ownServerAsOtherOrigin]);
  });
});
