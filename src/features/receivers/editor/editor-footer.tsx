import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/action-button';
import { ContentColumn } from '@/components/content-column';
import { NoticeBanner } from '@/components/notice-banner';
import { useIsLargeText } from '@/components/use-is-large-text';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { TestResultCard } from './test-result-card';
import type { EditorActions } from './use-editor-actions';

export function EditorFooter({ actions }: { actions: EditorActions }): ReactNode {
  const { testResults, isTesting, saveStatus } = actions;
  const isSaving = saveStatus === 'pending' || saveStatus === 'success';
  const buttonStyle = [styles.button, !useIsLargeText() && styles.equalButton];

  return (
    <ContentColumn style={styles.footer}>
      {(testResults.length > 0 || saveStatus === 'error') && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
          {saveStatus === 'error' && (
            <NoticeBanner
              icon="alert-circle-outline"
              title={translate('receiverEditor.saveFailedTitle')}
              detail={translate('receiverEditor.saveFailedDetail')}
            />
          )}
          {testResults.map((result) => (
            <TestResultCard
              key={result.location}
              result={result}
              isOneOfTwo={testResults.length > 1}
              onDisableStreamEncryption={() => actions.disableStreamEncryption(result.location)}
            />
          ))}
        </ScrollView>
      )}
      <View style={styles.buttons}>
        <ActionButton
          variant="outlined"
          label={translate('receiverEditor.test')}
          onPress={actions.runTest}
          isBusy={isTesting}
          isDisabled={isSaving}
          style={buttonStyle}
        />
        <ActionButton
          label={translate('receiverEditor.save')}
          onPress={actions.saveReceiver}
          isBusy={isSaving}
          style={buttonStyle}
        />
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  // With the keyboard open or large text the results scroll, and the fields keep their room.
  footer: {
    maxHeight: '68%',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  results: { gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  // Not with large text, where "Speichern" needs more than half of the row.
  equalButton: { flexBasis: 0 },
});
