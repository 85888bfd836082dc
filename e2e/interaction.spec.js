import { generateLedger } from '../bench/generateLedger';
import { expect, test } from './support/fixtures';

test.describe('with the sample ledger', () => {
  test.beforeEach(({ app }) => app.page.goto('/?ledger=sample'));

  test('a fill is recorded in three taps', async ({ app }) => {
    await app.pressButton(/^科创50ETF/);
    await app.pressButton(/^Next level down/);
    await app.pressButton('Save');

    await expect(app.getText('72,000')).toBeInViewport();
  });

  test('a swipe reveals Archive', async ({ app }) => {
    await app.swipeLeft(app.getButton(/^科创50ETF/));
    await app.pressButton('Archive 科创50ETF');

    await expect(app.getButton('Archived 2')).toBeVisible();
  });

  test('the tabs stay in view while the grid scrolls', async ({ app, page }) => {
    await app.pressButton(/^科创50ETF/);

    await app.getButton(/^Sell 8/).hover();
    await page.mouse.wheel(0, 600);

    await expect(app.getButton(/^Start, 1.395, 8 triggers/)).toBeInViewport();
    await expect(page.getByRole('tab', { name: 'Chart' })).toBeInViewport();
  });

  test("a sideways drag on the chart reads a day's value", async ({ app, page }) => {
    await app.selectTab('Funds');

    await app.startDrag(page.getByRole('slider'), { x: -160 });

    await expect(app.getText('1 Dec 2025')).toBeVisible();
  });

  test('a vertical drag on the chart scrolls the page', async ({ app, page }) => {
    await app.selectTab('Funds');
    const chart = page.getByRole('slider');
    await chart.scrollIntoViewIfNeeded();
    const getChartTop = async () => (await chart.boundingBox()).y;
    const initialTop = await getChartTop();

    await app.startDrag(chart, { y: -150 });

    await expect.poll(getChartTop).toBeLessThan(initialTop - 100);
  });

  test('a tap on a slice shows its amount', async ({ app, page }) => {
    await app.selectTab('Funds');
    const pie = page.getByRole('img', { name: /^Assets/ });

    await pie.tap({ position: { x: 14, y: 60 } });

    await expect(pie).toContainText('208,324.20');
  });

  test('a tap outside a sheet closes it', async ({ app, page }) => {
    await app.selectTab('Funds');
    await app.pressButton(/^Total assets/);
    await app.getButton('Close').tap({ trial: true });

    await page.touchscreen.tap(195, 30);

    await expect(app.getButton('Close')).toBeHidden();
  });
});

test('the Trades tab scrolls to the oldest of 300 trades', async ({ app, page }) => {
  const [position] = generateLedger({ tradeCount: 300, securityCount: 1, seed: 1 });
  position.trades[0].note = 'Oldest trade';
  await app.openLedger([position], `/securities/${position.security.id}`);
  await app.selectTab('Trades');
  await page.mouse.move(195, 600);

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.getText('Oldest trade')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false });

  test('a mouse drag swipes a row without opening it', async ({ app, page }) => {
    await page.goto('/?ledger=sample');
    await app.getButton(/^科创50ETF/).hover();
    const box = await app.getButton(/^科创50ETF/).boundingBox();

    await page.mouse.down();
    await page.mouse.move(box.x, box.y + box.height / 2, { steps: 12 });
    await page.mouse.up();
    await app.getButton('Archive 科创50ETF').click();

    await expect(app.getButton('Archived 2')).toBeVisible();
  });

  test('the controls load and reset the sample ledger', async ({ app, page }) => {
    await page.goto('/');

    await app.getButton('Load sample ledger').click();
    await expect(app.getText('+18,003.45')).toBeVisible();

    await app.getButton('Reset').click();
    await expect(app.getButton('I understand')).toBeVisible();
  });
});
