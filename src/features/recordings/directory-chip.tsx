import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { translate } from '@/locales/translate';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

interface DirectoryChipProps {
  name: string;
  icon: IconName;
  onPress: () => void;
}

export function DirectoryChip({ name, icon, onPress }: DirectoryChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={translate('recordings.openFolder', { name })}
      onPress={onPress}
      style={styles.chip}
    >
      <Icon name={icon} size={19} color="textSecondary" />
      <AppText weight="600" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: 260,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMedium,
  },
  name: { flexShrink: 1 },
}));
