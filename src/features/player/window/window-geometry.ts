import { VIDEO_ASPECT_RATIO } from '../layouts/player-layout';

export interface WindowFrame {
  x: number;
  y: number;
  width: number;
}

/** The edges between which the window stays, in window coordinates. */
export interface WindowBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const MIN_WIDTH = 176;
const MAX_WIDTH = 560;

export function clampWindowFrame(frame: WindowFrame, bounds: WindowBounds): WindowFrame {
  'worklet';
  const maxWidth = Math.min(
    MAX_WIDTH,
    bounds.right - bounds.left,
    (bounds.bottom - bounds.top) * VIDEO_ASPECT_RATIO,
  );
  const width = Math.min(Math.max(frame.width, MIN_WIDTH), maxWidth);
  return {
    x: Math.min(Math.max(frame.x, bounds.left), bounds.right - width),
    y: Math.min(Math.max(frame.y, bounds.top), bounds.bottom - width / VIDEO_ASPECT_RATIO),
    width,
  };
}

/** Scales the window around its centre. */
export function scaleWindowFrame(
  frame: WindowFrame,
  scale: number,
  bounds: WindowBounds,
): WindowFrame {
  'worklet';
  const { width } = clampWindowFrame({ ...frame, width: frame.width * scale }, bounds);
  const offset = (frame.width - width) / 2;
  return clampWindowFrame(
    { x: frame.x + offset, y: frame.y + offset / VIDEO_ASPECT_RATIO, width },
    bounds,
  );
}

/** Moves the window clockwise to the next corner. */
export function moveToNextCorner(frame: WindowFrame, bounds: WindowBounds): WindowFrame {
  const isLeft = frame.x + frame.width / 2 < (bounds.left + bounds.right) / 2;
  const isTop = frame.y + frame.width / VIDEO_ASPECT_RATIO / 2 < (bounds.top + bounds.bottom) / 2;
  const corner = { x: isTop ? bounds.right : bounds.left, y: isLeft ? bounds.top : bounds.bottom };
  return clampWindowFrame({ ...frame, ...corner }, bounds);
}
