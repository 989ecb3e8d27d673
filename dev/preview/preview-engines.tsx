import type { ReactNode } from 'react';

import { AspectFrame } from '@/platform/aspect-frame';
import type { EngineKind } from '@/playback/playback-engine';
import type { EngineBinding, Engines, EngineViewProps } from '@/services/engines';

import { createPreviewEngine } from './preview-engine';

/** No engine has system picture-in-picture, so the preview shows the in-app window. */
export function createPreviewEngines(): Engines {
  return {
    libVlc: createBinding('libVlc'),
    standbyLibVlc: createBinding('libVlc'),
    system: createBinding('system'),
  };
}

function createBinding(kind: EngineKind): EngineBinding {
  const video = document.createElement('video');
  video.style.cssText = 'display: block; width: 100%; height: 100%; object-fit: inherit';

  // The element is in the document only while it has a source, so `video` selects the playing one.
  function attachElement(container: HTMLDivElement): () => void {
    const updateElement = (): void => {
      if (!video.getAttribute('src')) video.remove();
      else if (video.parentElement !== container) container.append(video);
    };
    const observer = new MutationObserver(updateElement);
    observer.observe(video, { attributeFilter: ['src'] });
    updateElement();
    return () => observer.disconnect();
  }

  return {
    engine: createPreviewEngine(kind, video),
    pictureInPicture: null,
    View: (props) => <PreviewEngineView {...props} attachElement={attachElement} />,
  };
}

interface PreviewEngineViewProps extends EngineViewProps {
  attachElement(container: HTMLDivElement): () => void;
}

function PreviewEngineView({ aspectMode, attachElement }: PreviewEngineViewProps): ReactNode {
  const objectFit = aspectMode === 'fit' ? 'contain' : 'fill';
  return (
    <AspectFrame aspectMode={aspectMode}>
      <div ref={attachElement} style={{ position: 'absolute', inset: 0, objectFit }} />
    </AspectFrame>
  );
}
