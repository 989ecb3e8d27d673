import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/icon-button';
import { OptionSheet } from '@/components/option-sheet';
import { TabStrip } from '@/components/tab-strip';
import type { Bouquet } from '@/enigma2/types';
import { translate } from '@/locales/translate';

interface BouquetPickerProps {
  bouquets: Bouquet[];
  selected: Bouquet;
  onSelect: (reference: string) => void;
}

export function BouquetPicker({ bouquets, selected, onSelect }: BouquetPickerProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const tabs = bouquets.map(({ reference, name }) => ({ key: reference, label: name }));

  return (
    <>
      <TabStrip
        tabs={tabs}
        selectedKey={selected.reference}
        onSelect={onSelect}
        trailing={
          <IconButton
            icon="list"
            variant="plain"
            color="textSecondary"
            label={translate('channels.allBouquets')}
            onPress={() => setIsSheetVisible(true)}
          />
        }
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={translate('channels.bouquets')}
        options={tabs.map((tab) => ({
          ...tab,
          isSelected: tab.key === selected.reference,
          onPress: () => onSelect(tab.key),
        }))}
      />
    </>
  );
}
