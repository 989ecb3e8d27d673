import { isReceiverError } from '@/enigma2/receiver-error';
import { UnsupportedChannelError } from '@/features/now-playing/item-source';
import { isIptvItem, type PlayerItem } from '@/features/now-playing/player-item';
import { describeReceiverError } from '@/features/receivers/describe-receiver-error';
import { translate } from '@/locales/translate';
import type { PlaybackFailure } from '@/playback/playback-state';

interface FailureText {
  title: string;
  detail?: string;
}

type ExplainedCause =
  | 'unauthorized'
  | 'loginRefused'
  | 'forbidden'
  | 'tunerBusy'
  | 'encoderBusy'
  | 'unreachable'
  | 'connectionLost'
  | 'missingFile';

function describeCause(cause: ExplainedCause): FailureText {
  return {
    title: translate(`player.failure.${cause}`),
    detail: translate(`player.failure.${cause}Detail`),
  };
}

function getUnavailableTitle(item: PlayerItem): string {
  if (item.kind === 'channel') return translate('player.failure.channelUnavailable');
  if (item.kind === 'recording') return translate('player.failure.recordingUnavailable');
  return translate('player.failure.unsupportedFormat');
}

function describeUnresolvedSource(error: unknown): FailureText {
  if (error instanceof UnsupportedChannelError) {
    return { title: translate('player.failure.unsupportedChannel') };
  }
  return isReceiverError(error, 'fileMissing')
    ? describeCause('missingFile')
    : describeReceiverError(error);
}

export function describeFailure(failure: PlaybackFailure, item: PlayerItem): FailureText {
  switch (failure.kind) {
    case 'unresolved':
      return describeUnresolvedSource(failure.error);
    case 'unavailable':
      return { title: getUnavailableTitle(item) };
    case 'scrambled':
    case 'noData':
      return {
        title: getUnavailableTitle(item),
        detail: translate(`player.failure.${failure.kind}`),
      };
    case 'unsupportedFormat':
      return { title: translate('player.failure.unsupportedFormat') };
    case 'unauthorized':
    case 'forbidden':
      if (isIptvItem(item)) return { title: translate('player.failure.providerRefused') };
      // Recordings come from the web port, where stream authentication does not apply.
      return describeCause(
        failure.kind === 'unauthorized' && item.kind === 'recording'
          ? 'loginRefused'
          : failure.kind,
      );
    case 'untrustedCertificate':
    case 'tlsFailure':
    case 'httpStatus':
      return {
        title: translate(`receiverErrors.${failure.kind}.title`, { status: failure.status ?? '' }),
        detail: translate(`receiverErrors.${failure.kind}.detail`),
      };
    default:
      return describeCause(failure.kind);
  }
}
