import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';

// The title shares its line with the buttons, as in the systems' navigation bars.
const MAX_TITLE_SCALE = 1.3;

interface StackHeaderProps {
  title: string;
  isModal?: boolean;
  trailing?: ReactNode;
}

export function StackHeader({ title, isModal = false, trailing }: StackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          variant="plain"
          icon={isModal ? 'chevron-down' : 'chevron-back'}
          iconSize={24}
          label={translate(isModal ? 'common.close' : 'common.back')}
          onPress={navigateBack}
        />
      </View>
      <AppText
        role="heading"
        variant="headingSmall"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  // Equal sides keep the title centred whatever `trailing` holds.
  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  title: { maxWidth: '52%' },
});
