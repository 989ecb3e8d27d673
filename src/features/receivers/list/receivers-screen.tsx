import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ContentColumn } from '@/components/content-column';
import { IconButton } from '@/components/icon-button';
import { ALL_EDGES, Screen } from '@/components/screen';
import { StackHeader } from '@/components/stack-header';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { openReceiverEditor } from '../open-receiver-editor';
import { useReceivers } from '../use-receivers';
import { ReceiverRow } from './receiver-row';

export function ReceiversScreen({ emptyContent }: { emptyContent: ReactNode }): ReactNode {
  const receivers = useReceivers();
  const [lastTouchedId, setLastTouchedId] = useState<string>();

  return (
    <Screen edges={ALL_EDGES}>
      <StackHeader
        title={translate('receivers.title')}
        trailing={
          <IconButton
            variant="plain"
            icon="add"
            iconSize={28}
            label={translate('receivers.addReceiver')}
            onPress={() => openReceiverEditor()}
          />
        }
      />
      {receivers.length === 0 ? (
        emptyContent
      ) : (
        <ScrollView>
          <ContentColumn style={styles.list}>
            {receivers.map((receiver) => (
              <View key={receiver.id} onTouchStart={() => setLastTouchedId(receiver.id)}>
                <ReceiverRow receiver={receiver} isLastTouched={receiver.id === lastTouchedId} />
              </View>
            ))}
            <AppText variant="detailText" color="textTertiary" align="center" style={styles.hint}>
              {translate('receivers.listHint')}
            </AppText>
          </ContentColumn>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  hint: { padding: spacing.sm },
});
