import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { LinkButton } from '@/components/link-button';
import { navigateBack } from '@/components/navigate-back';
import { useIsLargeText } from '@/components/use-is-large-text';
import { translate } from '@/locales/translate';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';
import { createThemedStyles } from '@/theme/themed-styles';
import { MAX_FONT_SCALE, typography } from '@/theme/typography';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <Icon name="search" size={18} color="textTertiary" />
        <TextInput
          role="searchbox"
          aria-label={translate('search.field')}
          placeholder={translate(isLargeText ? 'search.field' : 'search.placeholder')}
          value={query}
          onChangeText={onChange}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.linkText}
          style={styles.input}
        />
        {query !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={18}
            variant="plain"
            color="textTertiary"
            label={translate('search.clear')}
            onPress={() => onChange('')}
          />
        )}
      </View>
      <LinkButton label={translate('common.cancel')} onPress={navigateBack} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMedium,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.sm,
    fontSize: typography.rowTitle.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
