import { LEDGER_SCENARIOS, loadSamplePositions } from '../../test/ledgerScenarios';
import { defineCapture } from './defineCapture';

async function openSampleSecurity(app) {
  await app.openLedger(loadSamplePositions());
  await app.pressButton(/^科创/);
}

defineCapture('security detail', async ({ app, page, t, matchPrefix, captureScreen, captureScrolling }) => {
  await openSampleSecurity(app);
  await app.pressButton(matchPrefix('figures.dilutedCost'));
  await captureScreen('detail-formula');
  await app.pressButton(t('common.close'));
  await captureScrolling('detail', 2);
  await app.pressButton(/1\.618,/);
  await captureScreen('detail-level-sheet');
  await app.pressButton(t('common.close'));
  await app.selectTab(t('detail.tabs.trades'));
  await captureScreen('detail-trades');
  await app.getButton(t('side.sells')).first().tap();
  await captureScreen('detail-trades-filtered');
  await app.pressButton(t('trades.date'));
  await captureScreen('detail-date-filter');
  await app.selectOption(t('trades.datePresets.today'));
  await captureScreen('detail-trades-no-match');
  await app.selectTab(t('detail.tabs.chart'));
  await app.startDrag(page.getByRole('slider'), { x: 58 });
  await captureScreen('detail-chart');
});

defineCapture('trades', async ({ app, page, t, matchPrefix, captureScreen, captureScrolling }) => {
  await openSampleSecurity(app);
  await app.fillFields({ [t('fields.lastPrice')]: '1.3589' });
  await page.keyboard.press('Enter');
  await captureScreen('detail-price-error');
  await page.reload();
  await app.pressButton(matchPrefix('grid.nextLevelDown'));
  await captureScrolling('entry');
  await app.selectTab(t('side.sell'));
  await app.fillFields({ [t('fields.price')]: '1.451', [t('fields.qty')]: '80000' });
  await app.pressButton(t('common.save'));
  await captureScreen('entry-refused');
  await app.fillFields({ [t('fields.qty')]: '8000' });
  await app.pressButton(t('common.save'));
  await captureScreen('entry-recorded');
  await page.reload();
  await app.selectTab(t('detail.tabs.trades'));
  await app
    .getButton(/1\.451 × 8,000/)
    .first()
    .tap();
  await captureScrolling('trade');
});

for (const scenarioName of ['oneTrade', 'longNames', 'billions']) {
  defineCapture(`security detail, ${scenarioName}`, async ({ app, page, t, captureScrolling }) => {
    const positions = LEDGER_SCENARIOS[scenarioName];
    const securityUrl = `/securities/${positions[0].security.id}`;
    await app.openLedger(positions, securityUrl);
    await app.getField(t('fields.lastPrice')).waitFor();
    await captureScrolling(`detail-${scenarioName}`, 4);
    await app.selectTab(t('detail.tabs.trades'));
    await captureScrolling(`detail-${scenarioName}-trades`, 1);
    await app.selectTab(t('detail.tabs.chart'));
    await captureScrolling(`detail-${scenarioName}-chart`, 2);
    await page.goto(`${securityUrl}/trades/${positions[0].trades[0].id}`);
    await app.getButton(t('common.edit')).waitFor();
    await captureScrolling(`trade-${scenarioName}`);
    await app.pressButton(t('common.edit'));
    await captureScrolling(`entry-${scenarioName}`);
  });
}
