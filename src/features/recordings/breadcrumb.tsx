import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import type { RecordingDirectory } from '@/enigma2/types';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';

interface BreadcrumbProps {
  ancestors: RecordingDirectory[];
  current: RecordingDirectory;
  onAncestorPress: (index: number) => void;
}

export function Breadcrumb({ ancestors, current, onAncestorPress }: BreadcrumbProps): ReactElement {
  return (
    <View style={styles.line}>
      {ancestors.map(({ name, path }, index) => (
        <Fragment key={path}>
          <Touchable role="link" onPress={() => onAncestorPress(index)} style={styles.crumb}>
            <AppText variant="headingMedium" weight="500" color="linkText" numberOfLines={1}>
              {name}
            </AppText>
          </Touchable>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </Fragment>
      ))}
      <View style={styles.crumb}>
        <AppText role="heading" variant="headingMedium" numberOfLines={2}>
          {current.name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  crumb: {
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
});
