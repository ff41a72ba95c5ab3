import {
  expect,
  expectAccessible,
  type OpenOptions,
  test,
} from './support/fixtures';
import { settings, sharing, signedOut } from './tour/accountLegs';
import { today, troubleAndHistory } from './tour/dayLegs';
import { faultsOn } from './tour/faults';
import { wordsIn } from './tour/guide';
import { review, waysToAdd } from './tour/listLegs';

const LEGS = {
  'before signing in': signedOut,
  'the ways to add a list': waysToAdd,
  'Review and its sheets': review,
  'Today and the swap sheet': today,
  'History, offline and a refused tick': troubleAndHistory,
  'sharing and following': sharing,
  Settings: settings,
};

// The other tests are 390 wide, light and in English.
const DEVICES = {
  '320 wide, 200% text, dark, Turkish': {
    width: 320,
    textScale: 2,
    colorScheme: 'dark',
    language: 'tr',
  },
  '1280 wide, light, English': { width: 1280, language: 'en' },
} satisfies Record<string, OpenOptions>;

for (const [deviceName, device] of Object.entries(DEVICES)) {
  for (const [legName, walk] of Object.entries(LEGS)) {
    test(`every screen fits and is accessible: ${legName} (${deviceName})`, async ({
      server,
      open,
      travelTo,
    }) => {
      await walk({
        server,
        travelTo,
        open: options => open({ ...device, ...options }),
        t: await wordsIn(device.language),
        stopAt: async (page, words) => {
          await page
            .getByText(words)
            .filter({ visible: true })
            .first()
            .waitFor();
          expect.soft(await faultsOn(page), words).toEqual([]);
          await expectAccessible(page);
        },
      });
    });
  }
}
