import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ImmersivePlayer } from './immersive-player';
import { MiniPlayer } from './mini-player';
import { PanePlayer } from './pane-player';
import type { PlayerLayout } from './player-layout';
import { PortraitPlayer } from './portrait-player';
import { RadioPlayer } from './radio-player';

/** Everything that `layout` draws besides the picture. */
export function PlayerChrome({ layout }: { layout: PlayerLayout }): ReactNode {
  const window = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();

  switch (layout) {
    case 'portrait':
      return <PortraitPlayer />;
    case 'immersive':
      return <ImmersivePlayer />;
    case 'radio':
      return (
        <RadioPlayer
          area={window}
          style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
        />
      );
    case 'pane':
    case 'radioPane':
      return <PanePlayer isRadio={layout === 'radioPane'} />;
    case 'mini':
      return <MiniPlayer />;
    case 'hidden':
    case 'window':
    case 'videoOnly':
      return null;
  }
}
