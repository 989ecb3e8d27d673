import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/icon-button';
import { OptionSheet } from '@/components/option-sheet';
import { usePreferenceState } from '@/features/preferences/use-preference-state';
import { translate } from '@/locales/translate';

import type { SortOrder } from './sort-recordings';

const SORT_ORDERS: SortOrder[] = ['date', 'title', 'size'];

export function SortButton(): ReactElement {
  const [sortOrder, setSortOrder] = usePreferenceState('recordingSortOrder');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        icon="swap-vertical-outline"
        label={translate('recordings.sort')}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={translate('recordings.sort')}
        options={SORT_ORDERS.map((order) => ({
          key: order,
          label: translate(`recordings.sortOrders.${order}`),
          isSelected: order === sortOrder,
          onPress: () => setSortOrder(order),
        }))}
      />
    </>
  );
}
