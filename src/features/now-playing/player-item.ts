import { getRecordingKey } from '@/enigma2/recording-paths';
import type { Bouquet, Channel, Recording } from '@/enigma2/types';
import type { PickedFile } from '@/services/file-picker';

export interface ChannelItem {
  kind: 'channel';
  receiverId: string;
  channel: Channel;
  /** The list that zapping moves through. Null for a channel that is in no cached bouquet. */
  bouquet: Bouquet | null;
}

export interface RecordingItem {
  kind: 'recording';
  receiverId: string;
  recording: Recording;
}

export interface DownloadItem {
  kind: 'download';
  /** The result of `getRecordingKey`, which the download shares with the stream. */
  recordingKey: string;
  recording: Pick<Recording, 'title' | 'channelName' | 'startedAtMs' | 'durationSec'>;
  /** In playback order. */
  parts: { uri: string; sizeBytes: number }[];
}

interface FileItem {
  kind: 'file';
  file: PickedFile;
}

export type SeekableItem = RecordingItem | DownloadItem | FileItem;
export type PlayerItem = ChannelItem | SeekableItem;

export function getChannelKey(receiverId: string, serviceKey: string): string {
  return `channel:${receiverId}:${serviceKey}`;
}

/** Identifies the item in the playback session and in saved positions. */
export function getItemKey(item: PlayerItem): string {
  switch (item.kind) {
    case 'channel':
      return getChannelKey(item.receiverId, item.channel.serviceKey);
    case 'recording':
      return getRecordingKey(item.receiverId, item.recording.filePath);
    case 'download':
      return item.recordingKey;
    case 'file':
      // The picker's URI differs between picks of the same file.
      return `file:${item.file.name}:${item.file.sizeBytes}`;
  }
}

/** The receiver that streams the item; null for files on this device. */
export function getItemReceiverId(item: PlayerItem | null): string | null {
  return item && 'receiverId' in item ? item.receiverId : null;
}

export function isAudioFileItem(item: PlayerItem): boolean {
  return item.kind === 'file' && (item.file.mimeType?.startsWith('audio/') ?? false);
}

export function isIptvItem(item: PlayerItem): boolean {
  return item.kind === 'channel' && item.channel.kind === 'iptv';
}

export function isRadioItem(item: PlayerItem | null): boolean {
  return item?.kind === 'channel' && item.channel.isRadio;
}
