import { decodeEpg, decodeNowNext } from '../decoders/epg';
import { escapePercent } from '../http/urls';
import type { EpgListing, EpgWindow, NowNextListing, RequestOptions } from '../types';
import type { EndpointCall, WebInterface } from '../web-interface';

export interface EpgOperations {
  getNowNext(bouquetRef: string, options?: RequestOptions): Promise<NowNextListing>;
  getBouquetEpg(
    bouquetRef: string,
    window: EpgWindow,
    options?: RequestOptions,
  ): Promise<EpgListing>;
  getServiceEpg(
    serviceRef: string,
    window: EpgWindow,
    options?: RequestOptions,
  ): Promise<EpgListing>;
  /** Matches titles. The receiver returns at most 128 (OpenWebif) or 256 (Dreambox) events. */
  searchEpg(text: string, options?: RequestOptions): Promise<EpgListing>;
}

export function createEpgOperations(web: WebInterface): EpgOperations {
  // OpenWebif percent-decodes the references of its EPG endpoints twice.
  async function escapeReference(reference: string, options?: RequestOptions): Promise<string> {
    return (await web.getFamily(options)) === 'openwebif' ? escapePercent(reference) : reference;
  }

  async function fetchEvents(call: EndpointCall, options?: RequestOptions): Promise<EpgListing> {
    return decodeEpg(await web.fetchDocument(call, options), Date.now());
  }

  return {
    async getNowNext(bouquetRef, options) {
      const parameters = { bRef: await escapeReference(bouquetRef, options) };
      const document = await web.fetchDocument({ endpoint: 'epgnownext', parameters }, options);
      return decodeNowNext(document, Date.now());
    },
    async getBouquetEpg(bouquetRef, window, options) {
      const bRef = await escapeReference(bouquetRef, options);
      const parameters = { bRef, ...toWindowParameters(window) };
      return fetchEvents({ endpoint: 'epgmulti', parameters }, options);
    },
    async getServiceEpg(serviceRef, window, options) {
      const sRef = await escapeReference(serviceRef, options);
      const parameters = { sRef, ...toWindowParameters(window) };
      return fetchEvents({ endpoint: 'epgservice', parameters }, options);
    },
    searchEpg(text, options) {
      // Keyboards can send decomposed umlauts; broadcasters send composed ones.
      const search = text.trim().normalize('NFC');
      return fetchEvents({ endpoint: 'epgsearch', parameters: { search } }, options);
    },
  };
}

// Despite its name, `endTime` is a duration in minutes.
function toWindowParameters({ startMs, endMs }: EpgWindow): { time: number; endTime: number } {
  return { time: Math.floor(startMs / 1000), endTime: Math.ceil((endMs - startMs) / 60_000) };
}
