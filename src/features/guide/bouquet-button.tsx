import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { OptionSheet } from '@/components/option-sheet';
import { Touchable } from '@/components/touchable';
import { useIsLargeText } from '@/components/use-is-large-text';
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

/** With large text it is only an icon, which leaves the row to the days. */
export function BouquetButton({ bouquets, bouquet, onBouquetSelect }: BouquetChoice): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { width: windowWidth } = useWindowDimensions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = translate('guide.changeBouquet', { name: bouquet.name });
  const openSheet = (): void => setIsSheetVisible(true);

  return (
    <>
      {isLargeText ? (
        <IconButton
          icon="list"
          variant="plain"
          color="textSecondary"
          label={label}
          onPress={openSheet}
        />
      ) : (
        <Touchable
          aria-label={label}
          hitSlop={getHitSlop(BUTTON_HEIGHT)}
          onPress={openSheet}
          style={[styles.button, { maxWidth: windowWidth / 3 }]}
        >
          <AppText variant="detailText" weight="600" numberOfLines={1} style={styles.name}>
            {bouquet.name}
          </AppText>
          <Icon name="chevron-down" size={13} color="textSecondary" />
        </Touchable>
      )}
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
