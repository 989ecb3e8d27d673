import { assertCommandSucceeded } from '../decoders/document';
import { decodeBouquets, decodeChannels, decodeUntunableServiceKeys } from '../decoders/services';
import type { Bouquet, BouquetKind, Channel, RequestOptions } from '../types';
import type { WebInterface } from '../web-interface';

export interface ChannelOperations {
  getBouquets(kind: BouquetKind, options?: RequestOptions): Promise<Bouquet[]>;
  /** Lists a bouquet, a sub-bouquet or an alternatives group, without its invisible entries. */
  getChannels(reference: string, options?: RequestOptions): Promise<Channel[]>;
  /** The services that would find no tuner even after `playingServiceRef` is released. */
  getUntunableServiceKeys(
    bouquetRef: string,
    playingServiceRef: string | null,
    options?: RequestOptions,
  ): Promise<string[]>;
  /** Changes the channel on the TV. */
  zap(serviceRef: string, options?: RequestOptions): Promise<void>;
}

const ROOT_REFERENCES: Record<BouquetKind, string> = {
  tv: '1:7:1:0:0:0:0:0:0:0:FROM BOUQUET "bouquets.tv" ORDER BY bouquet',
  radio: '1:7:2:0:0:0:0:0:0:0:FROM BOUQUET "bouquets.radio" ORDER BY bouquet',
};

// `hidden` includes the spacers, without which the XML form cannot be numbered.
const OPENWEBIF_CHANNEL_PARAMETERS = { hidden: 1, picon: 1, showstreamrelay: 1 };

export function createChannelOperations(web: WebInterface): ChannelOperations {
  return {
    async getBouquets(kind, options) {
      const parameters = { sRef: ROOT_REFERENCES[kind] };
      const document = await web.fetchDocument({ endpoint: 'getservices', parameters }, options);
      return decodeBouquets(document, kind);
    },
    async getChannels(reference, options) {
      const isOpenWebif = (await web.getFamily(options)) === 'openwebif';
      const parameters = { sRef: reference, ...(isOpenWebif && OPENWEBIF_CHANNEL_PARAMETERS) };
      return decodeChannels(
        await web.fetchDocument({ endpoint: 'getservices', parameters }, options),
      );
    },
    async getUntunableServiceKeys(bouquetRef, playingServiceRef, options) {
      const parameters = { sRef: bouquetRef, sRefPlaying: playingServiceRef ?? '' };
      return decodeUntunableServiceKeys(
        await web.fetchDocument({ endpoint: 'servicelistplayable', parameters }, options),
      );
    },
    async zap(serviceRef, options) {
      const parameters = { sRef: serviceRef };
      assertCommandSucceeded(
        await web.fetchDocument({ endpoint: 'zap', parameters, method: 'POST' }, options),
      );
    },
  };
}
