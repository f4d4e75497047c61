import { i18n } from '@/i18n';

import { newPhone, testOn } from './support';

const HOUR_MS = 3_600_000;
const USAGE_ALARM = 4;

const inMs = (ms: number) => new Date(Date.now() + ms);

describe('notices', () => {
  testOn('android')(
    'carry their sound on a channel of its own, in the language of the app',
    async () => {
      const { system, notifier } = newPhone();
      await i18n.changeLanguage('ko');
      await notifier.schedule('wake', inMs(60_000), 'wake');
      await notifier.schedule('listeningStopped', inMs(60_000), null);
      const { waiting, channels } = system.notifications;
      expect(waiting.get('wake').content).toMatchObject({
        title: '좋은 아침이에요',
        sound: 'wake.wav',
      });
      expect(channels.get(waiting.get('wake').trigger.channelId)).toMatchObject({
        sound: 'wake.wav',
        audioAttributes: { usage: USAGE_ALARM },
      });
      expect(waiting.get('listeningStopped').content.sound).toBe(false);
      expect(channels.get(waiting.get('listeningStopped').trigger.channelId).sound).toBeNull();
    },
  );

  test.each([-5000, 0, 900])('due in %i ms show at once, in place of a waiting one', async (ms) => {
    const { system, notifier } = newPhone();
    await notifier.schedule('wake', inMs(5000), 'wake');
    await notifier.schedule('wake', inMs(ms), null);
    expect(system.notifications.shown.has('wake')).toBe(true);
    await system.pass(10);
    expect(system.notifications.everShown).toEqual(['wake']);
  });

  test('are cancelled whether waiting or shown', async () => {
    const { system, notifier } = newPhone();
    await notifier.schedule('bedtime', inMs(0), null);
    await notifier.schedule('wake', inMs(5000), 'wake');
    await notifier.cancel('bedtime');
    await notifier.cancel('wake');
    await system.pass(10);
    expect(system.notifications.shown.size).toBe(0);
  });
});

describe('the bedtime reminder, set at 22:30 on the 7th', () => {
  /** The days of the month on which it comes in the next three, with the app never opened. */
  function daysReminded({ notifications }) {
    const days = [];
    for (let step = 0; step < 3 * 48; step++) {
      jest.setSystemTime(inMs(HOUR_MS / 2));
      const before = notifications.everShown.length;
      notifications.showDue();
      days.push(...notifications.everShown.slice(before).map(() => new Date().getDate()));
    }
    return days;
  }

  test.each([
    ['23:00', null, [7, 8, 9]],
    ['23:00', 14, [8, 9]],
    ['22:00', 14, [8, 9, 10]],
  ])('for %s and quiet for %s hours, comes on %j', async (time, quietHours, days) => {
    const { system, notifier } = newPhone();
    await notifier.setReminder({ time: '01:00', quietUntilMs: +inMs(14 * HOUR_MS) });
    await notifier.setReminder({ time, quietUntilMs: quietHours && +inMs(quietHours * HOUR_MS) });
    expect(daysReminded(system)).toEqual(days);
  });

  test('goes when it is turned off, even if shown, and leaves other notices', async () => {
    const { system, notifier } = newPhone();
    await notifier.setReminder({ time: '22:31', quietUntilMs: null });
    await notifier.schedule('wake', inMs(HOUR_MS), 'wake');
    await system.pass(60);
    const { shown, waiting } = system.notifications;
    expect([...shown.values()]).toMatchObject([{ content: { title: 'Time for bed' } }]);
    await notifier.setReminder(null);
    expect([...shown.keys(), ...waiting.keys()]).toEqual(['wake']);
  });
});
