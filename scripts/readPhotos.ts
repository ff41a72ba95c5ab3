import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';

import type { ParsedList } from '../src/types/parsedList.type';
import type { PageFile } from '../src/types/reading.type';
import { chromiumOptions } from '../test/chromium';

/** Reads each list's photos or PDFs with the production build of the web reader, in headless Chromium. */
export async function readPhotos(inputs: string[][]): Promise<ParsedList[]> {
  if (inputs.length === 0) return [];
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'denk-reader-'));
  const closers = [() => rm(outDir, { recursive: true })];
  try {
    const config = { logLevel: 'error', build: { outDir } } as const;
    await build(config);
    const server = await preview({
      ...config,
      preview: { host: '127.0.0.1', port: 0 },
    });
    closers.unshift(() => server.close());
    const browser = await chromium.launch(chromiumOptions());
    closers.unshift(() => browser.close());

    const page = await browser.newPage({
      baseURL: server.resolvedUrls?.local[0],
    });
    await page.goto('reader.html');
    const lists: ParsedList[] = [];
    for (const files of inputs) lists.push(await readOn(page, files));
    return lists;
  } finally {
    for (const close of closers) await close();
  }
}

/** `page` is at reader.html. Pages that cannot be read are named on stderr. */
export async function readOn(page: Page, paths: string[]): Promise<ParsedList> {
  const input = await page.evaluateHandle(() =>
    document.body.appendChild(
      Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: true,
      }),
    ),
  );
  await input.setInputFiles(paths);
  const result = await input.evaluate(({ files }) =>
    window.denkListReader.read(
      Array.from(files ?? [], (file): PageFile => ({
        uri: URL.createObjectURL(file),
        name: file.name,
        kind: file.type === 'application/pdf' ? 'pdf' : 'image',
        bytes: file.size,
      })),
      { signal: new AbortController().signal, onProgress: console.debug },
    ),
  );
  if (result.kind === 'ModelMissing')
    throw new Error('The recogniser did not load');
  for (const { file, pdfPage, fault } of result.problems) {
    console.error(
      `${paths.find(path => path.endsWith(file.name))}${pdfPage ? `, page ${pdfPage}` : ''}: ${fault}`,
    );
  }
  return result.list;
}
