import { readFile } from 'node:fs/promises';

import { createSeededStorage } from '../../test/storeHelpers';

const FLING_TIMEOUT_MS = 200;

/** Runs in the page. It replaces the content of the preview's storage, which is idb-keyval's default store. */
function writeStorageEntries(entries) {
  return new Promise((resolve) => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    request.onsuccess = () => {
      const transaction = request.result.transaction('keyval', 'readwrite');
      const objectStore = transaction.objectStore('keyval');
      objectStore.clear();
      for (const [key, value] of entries) objectStore.put(value, key);
      transaction.oncomplete = () => resolve();
    };
  });
}

/** The page object for the exported preview. Names are matched exactly unless they are regular expressions. */
export class PreviewApp {
  constructor(page) {
    this.page = page;
  }

  async openStorage(storage, url = '/') {
    await this.page.goto('/metadata.json');
    await this.page.evaluate(writeStorageEntries, [...storage.values]);
    await this.page.goto(url);
  }

  async openLedger(positions, url) {
    await this.openStorage(await createSeededStorage(positions), url);
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Returns the first visible match. Screens below the top of the stack stay in the DOM. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  async pressButton(name) {
    await this.getButton(name).last().tap();
  }

  async selectTab(name) {
    await this.page.getByRole('tab', { name, exact: true }).tap();
  }

  async selectOption(name) {
    await this.page.getByRole('radio', { name, exact: true }).tap();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) await this.getField(label).fill(value);
  }

  async answerAlert(name) {
    await this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).tap();
  }

  async pickFile(buttonName, content, name = 'gridtally-2026-11-05.csv') {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
  }

  async downloadFile(buttonName) {
    const download = this.page.waitForEvent('download');
    await this.pressButton(buttonName);
    return readFile(await (await download).path());
  }

  /** Drags a finger from the centre of `locator` by `x` and `y`. Returns the function that lifts it. */
  async startDrag(locator, { x = 0, y = 0 }) {
    const stepCount = 12;
    await locator.scrollIntoViewIfNeeded();
    const box = await locator.boundingBox();
    const client = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= stepCount; step += 1) {
      const point = {
        x: box.x + box.width / 2 + (x * step) / stepCount,
        y: box.y + box.height / 2 + (y * step) / stepCount,
      };
      await client.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [point],
      });
    }
    return () => client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async swipeLeft(locator) {
    const endDrag = await this.startDrag(locator, { x: -170 });
    // Lifting a moving finger starts a fling, during which Chromium swallows the next tap.
    await this.page.waitForTimeout(FLING_TIMEOUT_MS);
    await endDrag();
  }
}
