import { expect, test } from './support/fixtures';

test.use({ locale: 'zh-CN' });

const GRIDS = [
  {
    name: '沪深300ETF',
    code: '510300',
    startPrice: '4',
    fills: [
      ['买入', '4', '10-09'],
      ['买入', '3.8', '10-15'],
      ['卖出', '4', '10-28'],
    ],
  },
  {
    name: '科创50ETF',
    code: '588000',
    startPrice: '１。４',
    fills: [
      ['买入', '1.33', '10-20'],
      ['买入', '1.4', '10-12'],
    ],
  },
  {
    name: '平安银行',
    code: '000001',
    startPrice: '11',
    fills: [
      ['买入', '11', '10-13'],
      ['卖出', '115.5', '10-30'],
    ],
  },
];

async function recordFill(app, [sideLabel, price, monthAndDay]) {
  await app.pressButton(sideLabel);
  await app.fillFields({ 成交价格: price });
  await app.pressButton(/^成交时间/);
  await app.page.locator('input[type="datetime-local"]').fill(`2026-${monthAndDay}T10:00`);
  await app.pressButton('完成');
  await app.pressButton('保存');
}

test('a new user keeps a month of three grids in Chinese and restores it', async ({ app, page }) => {
  await page.goto('/');
  await app.pressButton('我已知晓');

  for (const { name, code, startPrice, fills } of GRIDS) {
    await test.step(`record the fills of ${name}`, async () => {
      await app.pressButton('添加标的');
      await app.fillFields({
        证券代码: code,
        证券名称: name,
        基准价: startPrice,
        网格间距: '5',
        每格数量: '1000',
        投入本金: '20,000',
      });
      await app.pressButton('保存');
      for (const fill of fills) await recordFill(app, fill);
      await app.pressButton('返回');
    });
  }

  await test.step('correct a mistyped price, then archive', async () => {
    await app.pressButton(/^平安银行/);
    await app.selectTab('成交记录');
    await app.pressButton(/115\.500 × 1,000/);
    await app.pressButton('编辑');
    await app.fillFields({ 成交价格: '11.55' });
    await app.pressButton('保存');
    await app.pressButton('返回');
    await expect(app.getButton('累计盈亏, +550.00')).toBeVisible();
    await app.pressButton('编辑标的');
    await app.pressButton('归档');
  });

  await test.step('change a grid', async () => {
    await app.pressButton(/^科创50ETF 588000/);
    await app.pressButton('编辑标的');
    await app.fillFields({ 网格间距: '2.5' });
    await app.pressButton('保存');
    await app.answerAlert('修改网格');
    await app.pressButton('返回');
    await expect(app.getText('1.330 · 买入2档')).toBeVisible();
  });

  await test.step('export, then restore into an empty ledger', async () => {
    await app.selectTab('设置');
    const exportedBytes = await app.downloadFile(/^导出 CSV/);
    await app.openLedger([]);
    await app.pickFile('导入 CSV 备份', exportedBytes);
    await app.pressButton('合并导入');
    await app.selectTab('资金');
    await expect(app.getButton('总资产, 40,130.00')).toBeVisible();
    await expect(app.getText('另有 1 个已归档的标的未计入。')).toBeVisible();
  });
});
