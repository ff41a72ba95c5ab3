import { types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import DocumentScanner, {
  ResponseType,
} from 'react-native-document-scanner-plugin';
import { FileSystem } from 'react-native-file-access';
import { launchImageLibrary } from 'react-native-image-picker';

import { LIMITS } from '../../../../core/limits';
import type { PageFile, PageSource } from '../../../types/reading.type';
import { pickFile } from '../pickFile';
import { discard, scratchFile } from '../scratch';

// Asked for files, the iOS scanner would write them to Documents, which is backed up.
const scansInMemory = Platform.OS === 'ios';

async function keepScan(scan: string, index: number): Promise<PageFile> {
  const name = `${index + 1}.jpg`;
  const uri = scansInMemory ? await scratchFile(name) : scan;
  if (scansInMemory) await FileSystem.writeFile(uri, scan, 'base64');
  const { size } = await FileSystem.stat(uri);
  return { uri, name, kind: 'image', bytes: size };
}

export const phonePages: PageSource = {
  scan: async () => {
    const { scannedImages = [] } = await DocumentScanner.scanDocument({
      maxNumDocuments: LIMITS.pages,
      croppedImageQuality: 85,
      responseType: scansInMemory
        ? ResponseType.Base64
        : ResponseType.ImageFilePath,
    });
    return Promise.all(scannedImages.map(keepScan));
  },

  pickPhotos: async () => {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: LIMITS.pages,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) throw new Error(`The photo picker failed: ${errorCode}`);
    return assets.flatMap(({ uri, fileName, fileSize }) =>
      uri
        ? { uri, name: fileName ?? '', kind: 'image', bytes: fileSize ?? 0 }
        : [],
    );
  },

  pickPdf: async () => {
    const file = await pickFile([types.pdf]);
    if (!file) return [];
    // The reader refuses it by its size, unopened.
    if (file.bytes > LIMITS.fileBytes) return [{ ...file, kind: 'pdf' }];
    // Android draws only a PDF that it can seek in, and a cloud drive's may be a pipe.
    const uri = await scratchFile('list.pdf');
    await FileSystem.cp(file.uri, uri).finally(() => discard(file.uri));
    const { size } = await FileSystem.stat(uri);
    return [{ uri, name: file.name, kind: 'pdf', bytes: size }];
  },

  discard: async files => {
    await Promise.all(files.map(file => discard(file.uri)));
  },
};
