import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

const BENEFITS = [
  { name: 'download', icon: 'arrow-down-circle-outline' },
  { name: 'offline', icon: 'airplane-outline' },
  { name: 'keep', icon: 'shield-checkmark-outline' },
] as const;

export function BenefitList(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} accessible style={styles.benefit}>
          <Icon name={icon} size={26} color="actionFill" />
          <View style={styles.texts}>
            <AppText variant="headingSmall">{translate(`premium.benefits.${name}.title`)}</AppText>
            <AppText variant="detailText" color="textSecondary">
              {translate(`premium.benefits.${name}.detail`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl, paddingHorizontal: spacing.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flexShrink: 1 },
});
