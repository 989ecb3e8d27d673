import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { translate } from '@/locales/translate';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';
import { createThemedStyles } from '@/theme/themed-styles';
import { MAX_FONT_SCALE, typography } from '@/theme/typography';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface FormFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
}

export function FormField({
  label,
  error,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: FormFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <AppText variant="groupLabel" color="textSecondary" style={styles.caption}>
        {label}
      </AppText>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.linkText}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            iconSize={20}
            color="textSecondary"
            label={translate(isRevealed ? 'components.hidePassword' : 'components.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="detailText"
          color="errorText"
          style={styles.caption}
        >
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  caption: { paddingHorizontal: 2 },
  box: {
    minHeight: 46,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceMedium,
  },
  focused: { borderColor: colors.actionFill },
  invalid: { borderColor: colors.errorText },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    fontSize: typography.rowTitle.fontSize,
    color: colors.textPrimary,
    // The border of the box is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
