import {
  createBouquet,
  createChannel,
  SERVICE_TYPE,
  type Lineup,
} from '../../../dev/receiver/lineup/entries';
import type { Programme } from '../../../dev/receiver/lineup/programmes';
import { addReceiver } from '../../e2e/support/add-receiver';
import { playFromList, revealControls, waitForMotion } from '../../e2e/support/player-steps';
import { pressButton, rotateToLandscape } from '../player-scene-steps';
import type { Scene } from '../scene';

const LONG_NAME = 'Landesfunkhaus Mecklenburg-Vorpommern Regionalfenster HD';
const LONG_STATION_NAME = 'Radio der Deutschsprachigen Gemeinschaft Ostbelgien Klassik';
const LONG_BOUQUET_NAME = 'Favourites from every satellite and cable network';
const programmes: Programme[] = [
  [
    'The Extraordinarily Long Journey of the Harbour Inspector (Part 12 of 24)',
    240,
    'The inspector follows the tide north. '.repeat(8),
  ],
];

const longNameLineup: Lineup = {
  tv: [
    createBouquet(LONG_BOUQUET_NAME, [
      createChannel({ name: LONG_NAME, sid: 1, programmes }),
      createChannel({ name: 'Offener Kanal Flensburg und Umgebung', sid: 2 }),
    ]),
  ],
  radio: [
    createBouquet(
      LONG_BOUQUET_NAME,
      [
        createChannel({
          name: LONG_STATION_NAME,
          sid: 3,
          serviceType: SERVICE_TYPE.radio,
          programmes,
        }),
      ],
      'radio',
    ),
  ],
};

export const scenes: Scene[] = [
  {
    name: 'player-long-names',
    variantNames: ['dark', 'small-german', 'tablet', 'large-text'],
    receiver: { lineup: longNameLineup },
    async run(app, capture) {
      await addReceiver(app);
      await playFromList(app, LONG_NAME);
      await capture('live');
      await revealControls(app);
      await pressButton(app, 'player.controls.nextChannel');
      await waitForMotion(app);
      await revealControls(app);
      await capture('no-event');
      await pressButton(app, 'player.tools.fullScreen');
      await rotateToLandscape(app);
      await revealControls(app);
      await pressButton(app, 'player.controls.previousChannel');
      await capture('landscape-zap');
      await waitForMotion(app);
      await revealControls(app);
      await pressButton(app, 'player.controls.pause');
      await capture('landscape-paused');
    },
  },
  {
    name: 'player-long-names-radio',
    variantNames: ['small-german', 'large-text'],
    receiver: { lineup: longNameLineup },
    async run(app, capture) {
      await addReceiver(app);
      await app.getControl('tab', 'components.tabs.radio').click();
      await playFromList(app, LONG_STATION_NAME);
      await capture('playing');
      await pressButton(app, 'common.back');
      await capture('mini-player');
    },
  },
];
