import assert from 'node:assert/strict';

import { addReceiver } from './support/add-receiver';
import { testFlow } from './support/flow';
import { playFromList } from './support/player-steps';
import { waitForAssertions } from './support/wait-for-assertions';

testFlow('scrolls to the playing channel after a zap to the end of the list', {}, async (app) => {
  await addReceiver(app);
  await playFromList(app, 'Aurora One HD');

  await app.swipe({ x: 80, y: 160 }, { x: 320, y: 160 });

  const card = app.page.getByRole('button', { name: /^Pippo Kids, .*Playing/ }).last();
  await waitForAssertions(async () => {
    const { y, height } = await card.boundingBox();
    assert.ok(y + height <= app.page.viewportSize().height);
  });
});
