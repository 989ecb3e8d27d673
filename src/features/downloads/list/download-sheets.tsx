import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { OptionSheet } from '@/components/option-sheet';
import { useReceiver } from '@/features/receivers/use-receivers';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { useDownloads } from '../use-downloads';
import { ACTION_ICONS, listMenuActions } from './download-actions';
import type { DownloadActions } from './use-download-actions';

export function DownloadSheets({
  openSheet,
  closeSheet,
  runAction,
  deleteDownload,
}: DownloadActions): ReactNode {
  const download = useDownloads().find(({ id }) => id === openSheet?.downloadId);
  const hasReceiver = useReceiver(download?.receiverId ?? null) !== null;
  if (!download) return null;
  const { title } = download.recording;

  if (openSheet?.kind === 'confirmDeletion') {
    return (
      <ConfirmSheet
        isVisible
        onClose={closeSheet}
        title={translate('downloads.deleteTitle', { title })}
        message={translate('downloads.deleteMessage')}
        confirmLabel={translate('common.delete')}
        onConfirm={() => deleteDownload(download)}
        isDestructive
      />
    );
  }

  return (
    <OptionSheet
      isVisible
      onClose={closeSheet}
      title={title}
      header={
        download.failure && (
          <AppText color="textSecondary" align="center" style={styles.failure}>
            {download.failure.detail}
          </AppText>
        )
      }
      options={listMenuActions(download, hasReceiver).map((action) => ({
        key: action,
        label: translate(`downloads.actions.${action}`),
        icon: ACTION_ICONS[action],
        isDestructive: action === 'delete',
        onPress: () => runAction(action, download),
      }))}
    />
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.md },
});
