import { useCallback, useEffect, useRef, useState } from 'react';

import { LIMITS } from '../../core/limits';
import { useServices } from '../context/services';
import type { PageFile } from '../types/reading.type';

const PICKERS = {
  camera: 'scan',
  photos: 'pickPhotos',
  pdf: 'pickPdf',
} as const;
export type Picker = keyof typeof PICKERS;

export type Pages = {
  files: PageFile[];
  /** How many of the files last picked were past the limit. */
  leftOut: number;
  failedPicker: Picker | null;
  pick: (picker: Picker) => void;
  move: (file: PageFile, by: -1 | 1) => void;
  remove: (files: PageFile[]) => void;
};

/** The pages picked so far. Each is discarded when it is removed, or when the screen is left. */
export function usePages(opensWith?: Picker): Pages {
  const { source } = useServices().reading;
  const [shown, setShown] = useState({ files: [] as PageFile[], leftOut: 0 });
  const [failedPicker, setFailedPicker] = useState<Picker | null>(null);
  // Null once the screen is left, since a picker can answer after that.
  const held = useRef<PageFile[] | null>(null);

  const keep = useCallback((files: PageFile[], leftOut = 0) => {
    held.current = files;
    setShown({ files, leftOut });
  }, []);

  const add = useCallback(
    (picked: PageFile[]) => {
      if (picked.length === 0) return;
      if (!held.current) return void source.discard(picked);
      const files = [...held.current, ...picked];
      const extra = files.splice(LIMITS.pages);
      source.discard(extra);
      keep(files, extra.length);
    },
    [keep, source],
  );

  const pick = useCallback(
    (picker: Picker) => {
      setFailedPicker(null);
      source[PICKERS[picker]]().then(add, () => setFailedPicker(picker));
    },
    [add, source],
  );

  useEffect(() => {
    held.current = [];
    return () => {
      source.discard(held.current ?? []);
      held.current = null;
    };
  }, [source]);
  useEffect(() => source.onDrop?.(add), [add, source]);
  useEffect(() => {
    // An address can name any picker.
    if (opensWith && Object.keys(PICKERS).includes(opensWith)) pick(opensWith);
  }, [opensWith, pick]);

  return {
    ...shown,
    failedPicker,
    pick,
    move(file, by) {
      const files = shown.files.filter(other => other !== file);
      files.splice(shown.files.indexOf(file) + by, 0, file);
      keep(files);
    },
    remove(files) {
      source.discard(files);
      keep(shown.files.filter(file => !files.includes(file)));
    },
  };
}
