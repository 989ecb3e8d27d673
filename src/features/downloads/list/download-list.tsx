import type { ReactElement } from 'react';

import { CardList } from '@/components/card-list';
import { GroupHeader } from '@/components/group-header';
import { useMiniPlayerInset } from '@/features/now-playing/use-now-playing';
import { translate } from '@/locales/translate';

import type { Download } from '../download';
import { DownloadCard } from './download-card';
import { DownloadSheets } from './download-sheets';
import { StorageBar } from './storage-bar';
import { useDownloadActions } from './use-download-actions';

type GroupName = 'inProgress' | 'downloaded';
type Row = GroupName | Download;

function isGroupName(row: Row): row is GroupName {
  return typeof row === 'string';
}

function buildGroup(name: GroupName, downloads: Download[]): Row[] {
  return downloads.length > 0 ? [name, ...downloads] : [];
}

/** The queue in its order, then the finished downloads from the newest. */
function buildRows(downloads: readonly Download[]): Row[] {
  const unfinished = downloads.filter(({ state }) => state !== 'done');
  const finished = downloads.filter(({ state }) => state === 'done').reverse();
  return [...buildGroup('inProgress', unfinished), ...buildGroup('downloaded', finished)];
}

export function DownloadList({ downloads }: { downloads: readonly Download[] }): ReactElement {
  const actions = useDownloadActions();
  const { runAction } = actions;
  const bottomPadding = useMiniPlayerInset();

  return (
    <>
      <CardList
        data={buildRows(downloads)}
        keyExtractor={(row) => (isGroupName(row) ? row : row.id)}
        getItemType={(row) => typeof row}
        isFullWidth={isGroupName}
        bottomPadding={bottomPadding}
        ListHeaderComponent={<StorageBar />}
        renderItem={({ item }) =>
          isGroupName(item) ? (
            <GroupHeader title={translate(`downloads.${item}`)} />
          ) : (
            <DownloadCard download={item} onAction={runAction} />
          )
        }
      />
      <DownloadSheets {...actions} />
    </>
  );
}
