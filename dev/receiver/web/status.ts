import { findChannel } from '../lineup/lineup-index';
import { getEntryUrl } from '../lineup/reference';
import type { ReceiverMode } from '../options';
import type { ReceiverState } from '../state';
import { canTune, getRunningTimers, getTunerAssignments, type TunerUser } from '../tuners';
import { createEventDocument, getNowAndNext } from './epg';
import {
  createResult,
  escapeHtml,
  renderList,
  renderRecord,
  type Document,
  type WebRequest,
} from './reply';

const WEB_VERSIONS: Record<ReceiverMode, string> = {
  openwebif: 'OWIF 2.4.1',
  'openwebif-old': 'OWIF 1.5.2',
  dreambox: '1.9.1',
};
const MAC_ADDRESS = '02:00:00:00:00:40';
const TUNER_TYPE = 'Si2166 (DVB-S2)';

function getChannelName(state: ReceiverState, reference: string | null): string {
  return findChannel(state.lineupIndex, reference ?? '')?.name ?? '';
}

function describeTuners(
  state: ReceiverState,
): Record<'name' | 'type' | TunerUser['use'], string>[] {
  return getTunerAssignments(state).map((users, index) => {
    function describeUse(use: TunerUser['use']): string {
      const user = users.find((candidate) => candidate.use === use);
      return user ? `19.2°E / ${getChannelName(state, user.reference)}` : '';
    }
    return {
      name: `Tuner ${String.fromCharCode(65 + index)}`,
      type: TUNER_TYPE,
      rec: describeUse('rec'),
      live: describeUse('live'),
      stream: describeUse('stream'),
    };
  });
}

function createInfo(state: ReceiverState): object {
  const { mode, model, imageVersion, transcoding, hasHls } = state.options;
  const [brand, ...modelWords] = model.split(' ');
  return {
    brand,
    model: modelWords.join(' '),
    webifver: WEB_VERSIONS[mode],
    imagedistro: 'openatv',
    friendlyimagedistro: 'openATV',
    imagever: imageVersion,
    tuners: describeTuners(state),
    ifaces: [{ name: 'eth0', mac: MAC_ADDRESS }],
    transcoding: transcoding !== 'none',
    ...(mode === 'openwebif' && { live555Hls: hasHls, live555Rtsp: false }),
  };
}

function getVersionFields({ options }: ReceiverState): Record<string, string> {
  return {
    e2enigmaversion: '2026-11-02',
    e2imageversion: options.imageVersion,
    e2webifversion: WEB_VERSIONS[options.mode],
    ...(options.mode !== 'dreambox' && { e2distroversion: 'openatv' }),
  };
}

/** OpenWebif escapes this name itself, so XML has it escaped twice. */
function getCurrentName(state: ReceiverState): string {
  const name = getChannelName(state, state.options.tvReference);
  return state.options.mode === 'dreambox' ? name : escapeHtml(name);
}

export function getAbout(state: ReceiverState): Document {
  const name = getCurrentName(state);
  const fields = { e2model: state.options.model, e2lanmac: MAC_ADDRESS, e2servicename: name };
  const tuners = describeTuners(state).map((tuner) =>
    renderRecord('e2nim', { name: tuner.name, type: tuner.type }),
  );
  return {
    toJson: () => ({
      info: createInfo(state),
      service: { result: name !== '', name, ref: state.options.tvReference ?? '' },
    }),
    toXml: () =>
      renderList('e2abouts', [
        renderRecord('e2about', { ...getVersionFields(state), ...fields }, [
          renderList('e2tunerinfo', tuners),
        ]),
      ]),
  };
}

export function getDeviceInfo(state: ReceiverState): Document {
  const tuners = describeTuners(state).map(({ name, type }) =>
    renderRecord('e2frontend', { e2name: name, e2model: type }),
  );
  const fields = { ...getVersionFields(state), e2devicename: state.options.model };
  return {
    toJson: () => createInfo(state),
    toXml: () =>
      renderRecord('e2deviceinfo', fields, [
        renderList('e2frontends', tuners),
        renderList('e2network', [
          renderRecord('e2interface', { e2name: 'eth0', e2mac: MAC_ADDRESS }),
        ]),
        renderList('e2hdds', [renderRecord('e2hdd', { e2model: 'ATA(HD2000)' })]),
      ]),
  };
}

export function getStatusInfo(state: ReceiverState): object {
  const { tvReference, transcoding } = state.options;
  const channel = findChannel(state.lineupIndex, tvReference ?? '');
  const timers = getRunningTimers(state);
  return {
    transcoding: transcoding !== 'none',
    currservice_name: (channel && getNowAndNext(state, channel)[0]?.event?.title) ?? 'N/A',
    ...(channel && { currservice_serviceref: tvReference, currservice_station: channel.name }),
    inStandby: String(tvReference === null),
    isRecording: String(timers.length > 0),
    ...(timers.length > 0 && {
      Recording_list: `\n${timers.map((timer) => `${timer.channelName}: ${timer.name}\n`).join('')}`,
    }),
    isStreaming: String(state.streams.size > 0),
  };
}

export function getCurrent(state: ReceiverState): Document {
  const reference = state.options.tvReference ?? '';
  const entry = findChannel(state.lineupIndex, reference) ?? { reference, name: '' };
  const events = createEventDocument(state, getNowAndNext(state, entry));
  const name = getCurrentName(state);
  return {
    toJson() {
      const [now, next] = events.toJson().events;
      return { info: { result: reference !== '', name, ref: reference }, now, next };
    },
    toXml: () =>
      renderList('e2currentserviceinformation', [
        renderRecord('e2service', { e2servicereference: reference, e2servicename: name }),
        events.toXml(),
      ]),
  };
}

/** Like a real receiver, reports success even when no tuner is free. */
export function zapTv(state: ReceiverState, { parameters }: WebRequest): Document {
  const { sRef } = parameters;
  if (!sRef) return createResult(false, 'Missing mandatory parameter: sRef');
  if (getEntryUrl(sRef) || canTune(state, sRef, state.options.tvReference ?? '')) {
    state.options = { ...state.options, tvReference: sRef };
  }
  return createResult(true, `Active service is now '${getChannelName(state, sRef)}'`);
}
