import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';

export type PickedFile = { uri: string; name: string; bytes: number };

/** The system's file picker. iOS hands over a temporary copy, and Android the original. */
export async function pickFile(type: string[]): Promise<PickedFile | null> {
  try {
    const [{ uri, name, size }] = await pick({ type });
    return { uri, name: name ?? '', bytes: size ?? 0 };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return null;
    throw error;
  }
}
