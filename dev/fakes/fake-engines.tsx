import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EngineKind } from '@/playback/playback-engine';
import type { EngineBinding, Engines, EngineViewProps } from '@/services/engines';

import { createFakeEngine, type FakeEngine } from './fake-engine';
import { createFakePictureInPicture, type FakePictureInPicture } from './fake-picture-in-picture';
import type { FakePlatform } from './fake-platform';

export interface FakeEngineBinding extends EngineBinding {
  engine: FakeEngine;
  pictureInPicture: FakePictureInPicture | null;
  /** `props` is `null` while the view is not mounted. */
  viewState: { mountCount: number; props: EngineViewProps | null };
}

export type FakeEngines = Record<keyof Engines, FakeEngineBinding>;

export function createFakeEngines(platform: FakePlatform): FakeEngines {
  // Android shrinks the whole activity, so its engines share one window.
  const systemWindow = createFakePictureInPicture();
  const libVlcWindow = platform === 'android' ? systemWindow : null;
  return {
    libVlc: createBinding('libVlc', libVlcWindow, 'libVlc-view'),
    standbyLibVlc: createBinding('libVlc', libVlcWindow, 'standbyLibVlc-view'),
    system: createBinding('system', systemWindow, 'system-view'),
  };
}

function createBinding(
  kind: EngineKind,
  pictureInPicture: FakePictureInPicture | null,
  testID: string,
): FakeEngineBinding {
  const engine = createFakeEngine(kind);
  const viewState: FakeEngineBinding['viewState'] = { mountCount: 0, props: null };

  function trackMount(): () => void {
    viewState.mountCount += 1;
    engine.setViewMounted(true);
    return () => {
      viewState.props = null;
      engine.setViewMounted(false);
    };
  }

  function recordProps(props: EngineViewProps): void {
    viewState.props = props;
  }

  return {
    engine,
    pictureInPicture,
    viewState,
    View: (props) => (
      <FakeEngineView props={props} testID={testID} onMount={trackMount} onProps={recordProps} />
    ),
  };
}

interface FakeEngineViewProps {
  props: EngineViewProps;
  testID: string;
  onMount(): () => void;
  onProps(props: EngineViewProps): void;
}

function FakeEngineView({ props, testID, onMount, onProps }: FakeEngineViewProps): ReactNode {
  useEffect(() => onMount(), [onMount]);
  useEffect(() => onProps(props), [onProps, props]);
  return <View testID={testID} style={StyleSheet.absoluteFill} />;
}
