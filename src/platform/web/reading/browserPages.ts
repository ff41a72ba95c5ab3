import type { PageFile, PageSource } from '../../../types/reading.type';

const thumbnails = new Map<string, Promise<string | null>>();

/** A page is an object URL onto the user's own file: nothing is copied, and nothing is stored. */
export const browserPages: PageSource = {
  scan: () => pick({ accept: 'image/*', capture: 'environment' }),
  pickPhotos: () => pick({ accept: 'image/*', multiple: '' }),
  pickPdf: () => pick({ accept: 'application/pdf,.pdf', multiple: '' }),

  onDrop(listener) {
    const listening = new AbortController();
    const onDrag = (event: DragEvent): void => {
      event.preventDefault();
      if (event.type === 'drop') listener(toPages(event.dataTransfer?.files));
    };
    addEventListener('dragover', onDrag, { signal: listening.signal });
    addEventListener('drop', onDrag, { signal: listening.signal });
    return () => listening.abort();
  },

  thumbnail({ uri }) {
    const thumbnail =
      thumbnails.get(uri) ??
      import('./thumbnails').then(
        ({ thumbnailOf }) => thumbnailOf(uri),
        () => null,
      );
    thumbnails.set(uri, thumbnail);
    return thumbnail;
  },

  async discard(files) {
    for (const { uri } of files) {
      URL.revokeObjectURL(uri);
      thumbnails.get(uri)?.then(small => small && URL.revokeObjectURL(small));
      thumbnails.delete(uri);
    }
  },
};

function pick(attributes: Record<string, string>): Promise<PageFile[]> {
  const input = document.createElement('input');
  for (const [name, value] of Object.entries({
    type: 'file',
    hidden: '',
    ...attributes,
  })) {
    input.setAttribute(name, value);
  }
  // Safari sends no events from an input outside the document.
  document.body.append(input);
  return new Promise<PageFile[]>(resolve => {
    input.onchange = input.oncancel = () => resolve(toPages(input.files));
    input.click();
  }).finally(() => input.remove());
}

function toPages(files: FileList | null | undefined): PageFile[] {
  return Array.from(files ?? [], file => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    kind: file.type === 'application/pdf' ? 'pdf' : 'image',
    bytes: file.size,
  }));
}
