import { createChannelOperations, type ChannelOperations } from './operations/channels';
import { createEpgOperations, type EpgOperations } from './operations/epg';
import { createFileOperations, type FileOperations } from './operations/files';
import { createPiconOperations, type PiconOperations } from './operations/picons';
import { createRecordingOperations, type RecordingOperations } from './operations/recordings';
import { createStatusOperations, type StatusOperations } from './operations/status';
import { createTimerOperations, type TimerOperations } from './operations/timers';
import { fetchHlsResource } from './operations/transcoding';
import type {
  HttpResource,
  ReceiverConnection,
  ReceiverInfo,
  RequestOptions,
  StreamQuality,
} from './types';
import { createWebInterface, type RequestGuard } from './web-interface';

/** Every method rejects with a `ReceiverError`. */
export interface ReceiverClient
  extends
    ChannelOperations,
    EpgOperations,
    FileOperations,
    PiconOperations,
    RecordingOperations,
    StatusOperations,
    TimerOperations {
  connection: ReceiverConnection;
  getAbout(options?: RequestOptions): Promise<ReceiverInfo>;
  /** Requires `ReceiverCapabilities.hasHls`. */
  getHlsResource(
    serviceRef: string,
    quality: StreamQuality,
    options?: RequestOptions,
  ): Promise<HttpResource>;
}

/** A client keeps the interface family, session and picon directory: reuse it per address. */
export function createReceiverClient(
  connection: ReceiverConnection,
  guard?: RequestGuard,
): ReceiverClient {
  const web = createWebInterface(connection, guard);
  const channelOperations = createChannelOperations(web);
  const recordingOperations = createRecordingOperations(web);
  return {
    connection,
    getAbout: web.getAbout,
    getHlsResource: (serviceRef, quality, options) =>
      fetchHlsResource(web, serviceRef, quality, options),
    ...channelOperations,
    ...createEpgOperations(web),
    ...createFileOperations(web, recordingOperations),
    ...createPiconOperations(web, channelOperations),
    ...recordingOperations,
    ...createStatusOperations(web, connection),
    ...createTimerOperations(web),
  };
}
