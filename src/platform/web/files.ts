import type { Files } from '../../types/files.type';

/** Browsers read a file only once the user has answered their dialog, and not all say when. */
let dropHeld: (() => void) | undefined;

function release(): void {
  dropHeld?.();
  dropHeld = undefined;
}

function next(target: EventTarget, event: string): Promise<unknown> {
  return new Promise(resolve =>
    target.addEventListener(event, resolve, { once: true }),
  );
}

export const browserFiles: Files = {
  release,

  async saveJson(name, json) {
    release();
    const link = document.createElement('a');
    link.download = `${name}.json`;
    link.href = URL.createObjectURL(
      new Blob([json], { type: 'application/json' }),
    );
    link.click();
    dropHeld = () => URL.revokeObjectURL(link.href);
  },

  async savePdf(name, html) {
    release();
    const frame = document.createElement('iframe');
    // Firefox prints a blank page from a frame that is not laid out.
    frame.style.cssText = 'position:fixed;width:0;height:0;visibility:hidden';
    frame.srcdoc = html;
    document.body.append(frame);
    dropHeld = () => frame.remove();
    await next(frame, 'load');

    // The print dialog names the file after the tab.
    const { title } = document;
    document.title = name;
    frame.contentWindow?.print();
    document.title = title;
  },

  async pickJson() {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.json,application/json';
    input.hidden = true;
    // Safari on iOS drops the choice of an input that is not in the page.
    document.body.append(input);
    input.click();
    await Promise.race([next(input, 'change'), next(input, 'cancel')]);
    input.remove();
    const file = input.files?.[0];
    return file ? { bytes: file.size, text: () => file.text() } : null;
  },
};
