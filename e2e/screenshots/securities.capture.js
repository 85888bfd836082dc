import { LEDGER_SCENARIOS, loadSamplePositions } from '../../test/ledgerScenarios';
import { defineCapture } from './defineCapture';

defineCapture('first launch', async ({ app, page, t, captureScreen, captureScrolling }) => {
  await page.goto('/');
  await app.getButton(t('welcome.accept')).waitFor();
  await captureScreen('welcome');
  await app.pressButton(t('welcome.accept'));
  await captureScreen('securities-empty');
  await app.pressButton(t('common.add'));
  await captureScreen('form-empty');
  await app.fillFields({ [t('fields.stepPct')]: '80', [t('fields.levels')]: '2.5' });
  await app.pressButton(t('common.save'));
  await captureScreen('form-errors');
  const values = {
    code: '588000',
    name: '科创50ETF',
    startPrice: '1.395',
    sharesPerLevel: '8000',
    levels: '8',
    capital: '150000',
    feeRate: '0.01',
    minFee: '0.2',
    stepPct: '4',
  };
  for (const [name, value] of Object.entries(values))
    await app.getField(new RegExp(`^${t(`fields.${name}`)}`)).fill(value);
  await captureScrolling('form-filled');
  await app.pressButton(t('common.save'));
  await captureScreen('detail-new');
  await app.selectTab(t('detail.tabs.trades'));
  await captureScreen('detail-new-trades');
  await app.selectTab(t('detail.tabs.chart'));
  await captureScreen('detail-new-chart');
});

defineCapture('securities list', async ({ app, t, captureScreen }) => {
  await app.openLedger(loadSamplePositions());
  await app.getButton(/^科创/).waitFor();
  await captureScreen('securities');
  await app.swipeLeft(app.getButton(/^创业板/));
  await captureScreen('securities-swiped');
  await app.pressButton(`${t('common.delete')} 创业板ETF`);
  await captureScreen('securities-delete');
  await app.answerAlert(t('common.cancel'));
  await app.pressButton(t('securities.archivedFilter', { number: 1 }));
  await captureScreen('securities-archived');
  await app.pressButton(/^证券/);
  await captureScreen('detail-archived');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('securities.search'));
  await app.fillFields({ [t('securities.searchHint')]: '600519' });
  await captureScreen('securities-no-match');
});

for (const scenarioName of ['allArchived', 'longNames', 'billions']) {
  defineCapture(`securities list, ${scenarioName}`, async ({ app, t, captureScreen }) => {
    await app.openLedger(LEDGER_SCENARIOS[scenarioName]);
    await app.getButton(t('securities.add')).waitFor();
    await captureScreen(`securities-${scenarioName}`);
  });
}
