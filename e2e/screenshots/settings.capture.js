import { readFileSync } from 'node:fs';

import { loadSamplePositions, SAMPLE_LEDGER_PATH } from '../../test/ledgerScenarios';
import { createSeededStorage } from '../../test/storeHelpers';
import { defineCapture } from './defineCapture';

const EDITED_SAMPLE = [
  readFileSync(SAMPLE_LEDGER_PATH, 'utf8').trimEnd().replace('1.395,4,8000,8,150000', '1.395,3,8000,8,180000'),
  'trade,,588000,,,,,,,,,,buy,1.339,8000,,2026-11-06 10:00,',
  'trade,,588000,,,,,,,,,,buy,-1,8000,,2026-11-06 10:05,',
  'trade,,159915,,,,,,,,,,sell,2.7,90000,,2026-11-06 10:10,',
].join('\n');

defineCapture('settings', async ({ app, t, matchPrefix, captureScreen, captureScrolling }) => {
  await app.openLedger(loadSamplePositions(), '/settings');
  await app.pressButton(matchPrefix('settings.language'));
  await captureScreen('settings-language');
  await app.pressButton(t('common.close'));
  await captureScrolling('settings');
  await app.pressButton(t('disclaimer.title'));
  await captureScreen('disclaimer');
  await app.pressButton(t('common.back'));
  await app.pickFile(matchPrefix('backup.import'), [0xff, 0xd8], 'photo.jpg');
  await captureScreen('import-refused');
  await app.answerAlert(t('common.ok'));
  await app.pickFile(matchPrefix('backup.import'), EDITED_SAMPLE);
  await captureScrolling('import');
  await app.selectOption(matchPrefix('backup.modes.replace'));
  await app.pressButton(t('backup.modes.replace'));
  await captureScreen('import-replace');
});

defineCapture('errors', async ({ app, page, t, matchPrefix, captureScreen }) => {
  await app.openLedger([], '/securities/deleted');
  await app.getButton(t('common.goToSecurities')).waitFor();
  await captureScreen('not-found');
  await page.goto('/settings');
  await app.pressButton(matchPrefix('backup.export'));
  await captureScreen('settings-empty-export');

  const storage = await createSeededStorage(loadSamplePositions());
  await storage.setItem(
    (await storage.getAllKeys()).find((key) => key.startsWith('trades:')),
    '[{',
  );
  await app.openStorage(storage);
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('recovery');
});
