import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { OptionSheet } from '@/components/option-sheet';
import { Touchable } from '@/components/touchable';
import type { Bouquet } from '@/enigma2/types';
import { BOUQUET_KIND_ICONS } from '@/features/channels/bouquet-kind-icons';
import { translate } from '@/locales/translate';
import { getHitSlop, radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

const BUTTON_HEIGHT = 32;

export interface BouquetChoice {
  /** TV and radio. */
  bouquets: Bouquet[];
  bouquet: Bouquet;
  onBouquetSelect: (bouquet: Bouquet) => void;
}

export function BouquetButton({ bouquets, bouquet, onBouquetSelect }: BouquetChoice): ReactElement {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Touchable
        aria-label={translate('guide.changeBouquet', { name: bouquet.name })}
        hitSlop={getHitSlop(BUTTON_HEIGHT)}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <AppText variant="detailText" weight="600" numberOfLines={1} style={styles.name}>
          {bouquet.name}
        </AppText>
        <Icon name="chevron-down" size={13} color="textSecondary" />
      </Touchable>
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={translate('channels.bouquets')}
        options={bouquets.map((option) => ({
          key: `${option.kind}:${option.position}`,
          label: option.name,
          icon: BOUQUET_KIND_ICONS[option.kind],
          isSelected: option.reference === bouquet.reference,
          onPress: () => onBouquetSelect(option),
        }))}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    maxWidth: 132,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: 10,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMedium,
  },
  name: { flexShrink: 1 },
}));
