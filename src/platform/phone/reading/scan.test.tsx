import { newAccount } from '../../../../test/account';
import { isIos, ui, useNewPhone } from '../../../../test/phone/app';
import { handset } from '../../../../test/phone/handset';
import { NATIVE_MODULES } from '../../../../test/phone/nativeModules';
import { installRecogniser, PAGES, photo } from '../../../../test/phone/pages';
import {
  find,
  press,
  server,
  signIn,
  useServer,
} from '../../../../test/phone/steps';

const { DocumentScanner, ImagePicker } = NATIVE_MODULES;

useServer();
useNewPhone();
beforeEach(installRecogniser);

test('acceptance 1: two pages from the system’s scanner reach Today, and no copy of them stays', async () => {
  DocumentScanner.scanDocument.mockImplementation(async () => ({
    scannedImages: PAGES.map(page => (isIos ? page : photo(page).uri)),
  }));
  await signIn(await newAccount(server));
  await press('button', /^Scan/);
  await press('button', 'Read the list');
  await press('button', 'Save list');
  await find('checkbox', /elma/);
  expect(handset.files.size).toBe(0);
});

test('acceptance 2: a picker that ignores the limit is capped at 20, and leaving deletes the rest', async () => {
  ImagePicker.launchImageLibrary.mockImplementation((_, answer) =>
    answer({ assets: Array.from({ length: 21 }, () => photo('pixels')) }),
  );
  await signIn(await newAccount(server));
  await press('button', /^Pick photos/);
  await ui.screen.findByText('The last one you picked was left out.');
  expect(handset.files.size).toBe(20);
  await press('button', 'Back');
  await ui.waitFor(() => expect(handset.files.size).toBe(0));
});
