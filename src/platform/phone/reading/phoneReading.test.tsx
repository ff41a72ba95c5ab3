import { act, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import {
  isIos,
  SCRATCH,
  settle,
  useNewPhone,
} from '../../../../test/phone/app';
import { handset } from '../../../../test/phone/handset';
import { NATIVE_MODULES } from '../../../../test/phone/nativeModules';
import {
  installRecogniser,
  pageOf,
  PAGES,
  photo,
} from '../../../../test/phone/pages';
import type { PageFile } from '../../../types/reading.type';

import { HiddenReader } from './HiddenReader';
import { phoneReading } from './phoneReading';
import { toPage } from './webReader';

const { DocumentScanner, ImagePicker, PageReader, RNDocumentPicker } =
  NATIVE_MODULES;
const { reader, source } = phoneReading;

useNewPhone();
beforeEach(installRecogniser);

function startReading(files: PageFile[]) {
  const cancel = new AbortController();
  const onProgress = jest.fn();
  const result = reader.read(files, { signal: cancel.signal, onProgress });
  return { cancel, onProgress, result };
}

test('scanned pages stay in temporary storage, are read in order, and leave nothing', async () => {
  DocumentScanner.scanDocument.mockImplementation(async ({ responseType }) => {
    // Asked for files, iOS would write them to Documents.
    expect(responseType).toBe(isIos ? 'base64' : 'imageFilePath');
    return {
      scannedImages: PAGES.map(page => (isIos ? page : photo(page).uri)),
    };
  });
  const files = await source.scan();
  expect(await startReading(files).result).toMatchObject({
    list: {
      meals: [
        { time: '08:00', items: [{ group: 'bread', count: 2 }] },
        { time: '12:00', items: [{ group: 'fruit', count: 1 }] },
      ],
    },
  });
  expect([...handset.files.keys()]).toEqual(
    PAGES.map(() => expect.stringContaining(SCRATCH)),
  );
  await source.discard(files);
  expect(handset.files.size).toBe(0);
});

test('the photo picker is capped at 20, and backing out gives nothing', async () => {
  ImagePicker.launchImageLibrary.mockImplementation((_, answer) =>
    answer({ didCancel: true }),
  );
  expect(await source.pickPhotos()).toEqual([]);
  expect(ImagePicker.launchImageLibrary.mock.lastCall[0]).toMatchObject({
    selectionLimit: 20,
  });
});

test('a locked PDF, a huge photo and a broken one are named, and the rest is read', async () => {
  handset.files.set('content://drive/1', '%PDF');
  RNDocumentPicker.pick.mockResolvedValue([
    {
      uri: 'content://drive/1',
      name: 'liste.pdf',
      size: 4,
      type: 'application/pdf',
    },
  ]);
  PageReader.countPages.mockRejectedValue({ code: 'locked' });
  PageReader.countPixels
    .mockResolvedValueOnce(108_000_000)
    .mockRejectedValueOnce({ code: 'corrupt' });

  const files = [...(await source.pickPdf()), ...['', '', ...PAGES].map(photo)];
  expect(await startReading(files).result).toMatchObject({
    pages: 2,
    problems: ['locked', 'tooManyPixels', 'corrupt'].map(fault => ({ fault })),
  });
  await source.discard(files);
  expect([...handset.files.keys()]).toEqual(['content://drive/1']);
});

describe('where the system reads no Turkish', () => {
  async function startInWebView() {
    PageReader.readsTurkish.mockResolvedValue(false);
    render(<HiddenReader />);
    const reading = startReading([photo('pixels')]);
    await act(settle);
    return { ...reading, view: screen.UNSAFE_getByType(WebView).props };
  }

  function happen(event: () => void) {
    return act(async () => {
      event();
      await settle();
    });
  }

  test('our own server’s reader is downloaded and reads the page', async () => {
    const asked = jest.fn();
    const stop = toPage.add(asked);
    const { onProgress, result, view } = await startInWebView();
    const post = (message: object) =>
      happen(() =>
        view.onMessage({ nativeEvent: { data: JSON.stringify(message) } }),
      );
    expect(view.source.uri).toBe('https://denk.test/app/reader.html');
    expect(onProgress).toHaveBeenLastCalledWith({ stage: 'downloading' });

    await post({ kind: 'ready' });
    expect(asked).toHaveBeenLastCalledWith({ id: 1, jpeg: 'pixels' });
    await post({ kind: 'page', id: 1, page: pageOf(PAGES[0]!) });
    expect(await result).toMatchObject({
      list: { meals: [{ time: '08:00' }] },
    });
    expect(screen.UNSAFE_queryByType(WebView)).toBeNull();
    stop();
  });

  test('offline, the result is ModelMissing and the photo is kept for Retry', async () => {
    const { result, view } = await startInWebView();
    await happen(view.onError);
    expect(await result).toEqual({ kind: 'ModelMissing' });
    expect(handset.files.size).toBe(1);
  });

  test('Cancel stops the download', async () => {
    const { cancel, result } = await startInWebView();
    const refused = expect(result).rejects.toThrow('cancelled');
    await happen(() => cancel.abort());
    await refused;
    expect(screen.UNSAFE_queryByType(WebView)).toBeNull();
  });
});
