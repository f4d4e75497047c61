import { expect, expectAccessible, test } from './support';

test('a couple: the room is asked about once, and the answer settles the next night too', async ({
  app,
  page,
}) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const [id, next] = await app.open({
    nights: [
      { daysAgo: 2, voices: 2, clips: 2 },
      { daysAgo: 1, voices: 2 },
    ],
  });
  await app.goTo(`/night/${id}`);
  const together = (await app.report(id))!.night.score!;
  await button('Yes').click();
  await expect(page.getByText('May include someone else’s snoring').last()).toBeVisible();
  await button('Listen: Voice 2').click();
  await expect(button('Pause: Voice 2')).toBeVisible();
  await expectAccessible(page);

  await button('This is me: Voice 1').click();
  await expect(page.getByText(/^Someone else snored for \d+\smin/)).toBeVisible();
  const own = (await app.report(id))!.night.score!;
  expect(own).toBeLessThan(together);
  await expect(page.getByTestId('score').last()).toHaveText(String(own));
  expect((await app.report(next))!.recordings[0].voiceChoice).toEqual({ own: [1], byUser: false });

  await page.getByRole('switch', { name: /Keep the other sleeper’s clips/ }).click();
  await button('Delete their clips').click();
  await expect.poll(() => app.clipFiles(id)).toHaveLength(1);
});

test('Not my snore shows the new score first, can be put back, and keeps the clip until Back', async ({
  app,
  page,
}) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const [id] = await app.open({
    nights: [{ hours: 2, snoreMin: 36, meanDb: 55, episodes: 1, clips: 1 }],
  });
  await app.goTo(`/night/${id}`);
  async function removeIt() {
    await button('Not my snore').click();
    await page.getByRole('button', { name: /^Listen: / }).click();
    await button('Remove this stretch').click();
    await expect(page.getByTestId('score-change')).toContainText(/80\D*0/);
    await button('Remove').click();
    await expect(page.getByTestId('score').last()).toHaveText('0');
  }

  await removeIt();
  await expect(page.getByText(/no snoring was heard/i)).toBeHidden();
  await button('Put back 36 min').click();
  await expect(page.getByTestId('score').last()).toHaveText('80');

  await removeIt();
  expect(await app.clipFiles(id)).toHaveLength(1);
  await button('Back').click();
  await expect.poll(() => app.clipFiles(id)).toHaveLength(0);
});
