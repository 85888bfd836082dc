import { LEDGER_SCENARIOS, loadSamplePositions } from '../../test/ledgerScenarios';
import { defineCapture } from './defineCapture';

defineCapture('funds', async ({ app, t, matchPrefix, captureScreen, captureScrolling }) => {
  await app.openLedger(loadSamplePositions(), '/funds');
  await app.pressButton(new RegExp(`^${t('figures.cash')}, 208`));
  await captureScreen('funds-formula');
  await app.pressButton(t('common.close'));
  await captureScrolling('funds');
  await app.pressButton(/^创业板ETF, 17/);
  await captureScreen('funds-slice');
  await app.pressButton(t('prices.title'));
  await app.getField(matchPrefix('fields.lastPrice')).first().fill('1.402');
  await captureScreen('prices');
  await app.getField(matchPrefix('fields.lastPrice')).nth(1).fill('0');
  await app.pressButton(t('common.save'));
  await captureScreen('prices-error');
  await app.pressButton(t('common.close'));
  await app.answerAlert(t('form.discard'));
  await app.pressButton(t('funds.hideAmounts'));
  await captureScrolling('funds-masked', 3);
});

for (const [scenarioName, positions] of Object.entries(LEDGER_SCENARIOS)) {
  defineCapture(`funds, ${scenarioName}`, async ({ app, t, captureScrolling }) => {
    await app.openLedger(positions, '/funds');
    await app.getButton(t('funds.hideAmounts')).waitFor();
    await captureScrolling(`funds-${scenarioName}`);
  });
}
