import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LinkButton } from '@/components/link-button';
import { StackHeader } from '@/components/stack-header';
import type { Channel, NowNextListing } from '@/enigma2/types';
import { ReceiverListPlaceholder } from '@/features/receivers/receiver-list-placeholder';
import type { ReceiverQueryResult } from '@/features/receivers/use-cached-receiver-query';
import { translate } from '@/locales/translate';
import { breakpoints } from '@/theme/metrics';

import { BouquetButton, type BouquetChoice } from './bouquet-button';
import { BouquetGuide } from './bouquet-guide';
import { DayPicker } from './day-picker';
import { EVENT_PANE_WIDTH } from './event-pane';
import { LOGO_COLUMN_WIDTH } from './grid/grid-metrics';
import { useTimeScroll } from './grid/use-time-scroll';
import type { GuideClock } from './use-guide-clock';

interface GuideBrowserProps extends BouquetChoice {
  receiverId: string;
  entries: ReceiverQueryResult<Channel[]>;
  nowNext: NowNextListing | undefined;
  clock: GuideClock;
}

/** Holds the time shown, which stays when the bouquet changes. */
export function GuideBrowser({
  receiverId,
  entries,
  nowNext,
  clock,
  ...choice
}: GuideBrowserProps): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasPane = width >= breakpoints.playerPane;
  const gridWidth = width - insets.left - insets.right - (hasPane ? EVENT_PANE_WIDTH : 0);
  const [timeScroll, timeScrollRef] = useTimeScroll(clock, gridWidth - LOGO_COLUMN_WIDTH);

  return (
    <>
      <StackHeader
        title={translate('guide.title')}
        trailing={<LinkButton label={translate('guide.now')} onPress={timeScroll.scrollToNow} />}
      />
      <DayPicker clock={clock} timeScroll={timeScroll} trailing={<BouquetButton {...choice} />} />
      {entries.status === 'ready' ? (
        <BouquetGuide
          key={choice.bouquet.reference}
          receiverId={receiverId}
          bouquet={choice.bouquet}
          entries={entries}
          nowNext={nowNext}
          clock={clock}
          timeScroll={timeScroll}
          timeScrollRef={timeScrollRef}
          hasPane={hasPane}
        />
      ) : (
        <ReceiverListPlaceholder result={entries} />
      )}
    </>
  );
}
