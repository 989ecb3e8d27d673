import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BottomSheet } from '@/components/bottom-sheet';
import { OptionRow } from '@/components/option-row';
import { useToast } from '@/components/toast';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import type { Library } from './library';
import licenceTexts from './licence-texts.json';

interface LicenceSheetProps {
  library: Library;
  onClose: () => void;
}

export function LicenceSheet({ library, onClose }: LicenceSheetProps): ReactElement {
  const [name, licence, copyright, sourceUrl] = library;
  const showToast = useToast();

  const openSource = (): void => {
    onClose();
    Linking.openURL(sourceUrl).catch(() =>
      showToast(translate('settings.licences.openFailed'), 'alert-circle'),
    );
  };

  return (
    <BottomSheet isVisible title={name} onClose={onClose}>
      <OptionRow
        option={{
          key: 'source',
          icon: 'code-slash-outline',
          label: translate('settings.licences.sourceCode'),
          detail: sourceUrl,
          trailingIcon: 'open-outline',
          onPress: openSource,
        }}
      />
      <View style={styles.paragraphs}>
        <AppText weight="600">{copyright}</AppText>
        {licenceTexts[licence].map((paragraph, index) => (
          <AppText key={index} variant="detailText" color="textSecondary">
            {paragraph}
          </AppText>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
