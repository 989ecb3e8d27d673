import assert from 'node:assert/strict';

import { generateLineup } from '../../dev/receiver/lineup/generated-lineup';
import { testFlow } from './support/flow';
import { getCell, getCells, openGuide, scrollGuideBy, waitForWindows } from './support/guide-steps';
import { waitForMotion } from './support/player-steps';
import { waitForAssertions } from './support/wait-for-assertions';

const CURRENT_EVENT = /^The Harbour Inspector, Aurora One HD, .*on now/;
const NEXT_EVENT = /^Night of the Lynx, Terra Wild HD/;

testFlow('browses to another day, returns to now and watches a channel', {}, async (app) => {
  await openGuide(app);
  await getCell(app, CURRENT_EVENT).waitFor();

  await app.page.getByRole('tab').filter({ visible: true }).nth(2).click();
  await getCell(app, CURRENT_EVENT).waitFor({ state: 'detached' });
  await app.getControl('button', 'guide.now').click();
  await getCell(app, CURRENT_EVENT).click();
  await app.getControl('button', 'timers.watch.tv').click();

  await waitForMotion(app);
  assert.equal(app.receiver.getOpenStreams()[0].channelName, 'Aurora One HD');
});

testFlow('keeps the title, the logo and the ruler in step with the cells', {}, async (app) => {
  await openGuide(app);
  const cell = getCell(app, CURRENT_EVENT);
  await cell.waitFor();
  await waitForWindows(app);
  const pill = app.page.getByLabel('Time shown').getByText(/\d/).last();
  const [cellBefore, pillBefore] = [await cell.boundingBox(), await pill.boundingBox()];

  await scrollGuideBy(app, 40, 20);

  await waitForAssertions(async () => {
    const [cellAfter, pillAfter] = [await cell.boundingBox(), await pill.boundingBox()];
    const logo = await app.page.getByLabel('Aurora One HD', { exact: true }).boundingBox();
    assert.equal(Math.round(cellAfter.x), 81);
    assert.equal(Math.round(cellBefore.y - cellAfter.y), 20);
    assert.equal(logo.y, cellAfter.y);
    // The pill also advances with the clock, by one point each 15 s.
    assert.ok(Math.abs(pillBefore.x - pillAfter.x - 40) <= 2);
  });
});

testFlow(
  'mounts only the cells near the viewport of 500 channels',
  { receiver: { lineup: generateLineup(500) } },
  async (app) => {
    await openGuide(app);
    await getCell(app, /, Aurora 1, /).waitFor();
    await waitForWindows(app);

    await scrollGuideBy(app, 5 * 24 * 240, 490 * 67);
    await getCell(app, / 500, \d/).waitFor();
    await waitForWindows(app);

    assert.ok((await getCells(app).count()) < 100);
    assert.ok(app.receiver.getRequests('epgmulti').length <= 6);
  },
);

testFlow('records an event and cancels it', { receiver: { mode: 'dreambox' } }, async (app) => {
  await openGuide(app);
  await getCell(app, NEXT_EVENT).click();
  await app.getControl('button', 'timers.record').click();
  await app.page.getByText('Will be recorded').waitFor();
  assert.equal(app.receiver.getTimers()[0].name, 'Night of the Lynx');

  await app.open('/guide');
  await getCell(app, /^Night of the Lynx, .*Will be recorded$/).click();
  await app.getControl('button', 'timers.cancel.waiting').click();

  await app.getControl('button', 'timers.record').waitFor();
  assert.deepEqual(app.receiver.getTimers(), []);
});

testFlow('records and stops the running event in the pane', { device: 'tablet' }, async (app) => {
  await openGuide(app);
  await app.getControl('button', 'timers.record').click();
  await getCell(app, /^The Harbour Inspector, .*Recording now$/).waitFor();

  await app.getControl('button', 'timers.cancel.running').click();
  await app.getControl('button', 'timers.confirmations.running.confirm').click();

  await app.getControl('button', 'timers.record').waitFor();
  assert.deepEqual(app.receiver.getTimers(), []);
});
