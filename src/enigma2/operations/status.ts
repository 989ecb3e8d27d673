import { decodeHardware, type ReceiverHardware } from '../decoders/about';
import { decodeCurrentService } from '../decoders/current-service';
import { cleanLine } from '../decoders/text';
import type {
  ReceiverCapabilities,
  ReceiverConnection,
  RequestOptions,
  TunerHolder,
  TunerStatus,
} from '../types';
import type { WebInterface } from '../web-interface';
import { fetchRunningRecordings } from './timers';
import { detectTranscoding } from './transcoding';

export interface StatusOperations {
  getCapabilities(options?: RequestOptions): Promise<ReceiverCapabilities>;
  getTunerStatus(options?: RequestOptions): Promise<TunerStatus>;
}

export function createStatusOperations(
  web: WebInterface,
  connection: ReceiverConnection,
): StatusOperations {
  async function fetchHardware(options?: RequestOptions): Promise<ReceiverHardware> {
    return decodeHardware(await web.fetchDocument({ endpoint: 'about' }, options));
  }

  return {
    async getCapabilities(options) {
      const { hasEncoder, hasHls } = await fetchHardware(options);
      return {
        transcoding: hasEncoder
          ? await detectTranscoding(web, connection.streamPort, options)
          : null,
        // The HLS server has no TLS, and an encrypted stream is never downgraded.
        hasHls: hasHls && !connection.streamUsesHttps,
      };
    },
    async getTunerStatus(options) {
      const [{ tuners }, recordings, currentDocument] = await Promise.all([
        fetchHardware(options),
        fetchRunningRecordings(web, options),
        web.fetchDocument({ endpoint: 'getcurrent' }, options),
      ]);
      const tvService = decodeCurrentService(currentDocument, await web.getFamily(options));
      const recordingNames = recordings.length
        ? recordings.map((timer) => timer.name || timer.channelName)
        : listChannelNames(tuners.map((tuner) => tuner.rec));
      const idleTuners = tuners.filter(({ live, rec, stream }) => !live && !rec && !stream);
      return {
        idleTunerCount: tuners.length ? idleTuners.length : null,
        holders: [
          ...toHolders('recording', recordingNames),
          ...toHolders('tv', tvService ? [tvService.name] : []),
          ...toHolders('stream', listChannelNames(tuners.map((tuner) => tuner.stream))),
        ],
        tvServiceRef: tvService?.serviceRef ?? null,
      };
    },
  };
}

// A tuner's use reads `<orbital position> / <channel name>`.
function listChannelNames(tunerUses: string[]): string[] {
  return tunerUses.filter(Boolean).map((use) => cleanLine(use.replace(/^.*? \/ /, '')));
}

function toHolders(activity: TunerHolder['activity'], names: (string | null)[]): TunerHolder[] {
  return names.map((name) => ({ activity, name: name || null }));
}
