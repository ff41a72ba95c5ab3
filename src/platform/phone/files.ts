import { types } from '@react-native-documents/picker';
import { millisecondsInMinute } from 'date-fns/constants';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import { LIMITS } from '../../../core/limits';
import type { Files } from '../../types/files.type';

import { pickFile } from './pickFile';
import { discard, scratchFile } from './scratch';

/**
 * In points. The page's own style gives Android its margins, and both their
 * backgrounds: `shouldPrintBackgrounds` would call WebKit off the main thread.
 */
const A4 = { width: 595, height: 842, padding: 36, bgColor: '#ffffff' };

/** Android reports a share as done when its app is chosen, before that app has read the file. */
const READING_TIME_MS =
  Platform.OS === 'android' ? 10 * millisecondsInMinute : 0;

/** Before Android 10, a .json file has no type of its own. */
const JSON_TYPES =
  Platform.OS === 'android'
    ? [types.json, 'application/octet-stream']
    : [types.json];

// The PDF writer has one web view.
const inTurn = pLimit(1);

async function offer(
  name: string,
  type: string,
  write: (url: string) => Promise<void>,
): Promise<void> {
  const url = await scratchFile(name);
  try {
    await write(url);
    await Share.open({ url, type, failOnCancel: false });
  } finally {
    setTimeout(() => discard(url), READING_TIME_MS);
  }
}

export const phoneFiles: Files = {
  saveJson: (name, json) =>
    offer(`${name}.json`, 'application/json', url =>
      FileSystem.writeFile(url, json),
    ),
  savePdf: (name, html) =>
    offer(`${name}.pdf`, 'application/pdf', async url => {
      const { filePath } = await inTurn(() => generatePDF({ html, ...A4 }));
      await FileSystem.mv(filePath, url);
    }),
  pickJson: async () => {
    const file = await pickFile(JSON_TYPES);
    if (!file) return null;
    const { uri, bytes } = file;
    try {
      const text =
        bytes > LIMITS.fileBytes ? '' : await FileSystem.readFile(uri);
      return { bytes, text: async () => text };
    } finally {
      await discard(uri);
    }
  },
};

export async function sendText(message: string): Promise<void> {
  await Share.open({ message, failOnCancel: false });
}
