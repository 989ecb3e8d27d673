export type PlaybackMode = 'live' | 'movie' | 'local';

export interface MediaLocation {
  /** Can contain percent-encoded `user:password@`, so it never enters the session's state. */
  url: string;
  /** Live: the SID of the programme to select. Omit it for IPTV and transcoded streams. */
  serviceId?: number;
  /** Reached over the away address, mobile data or the internet, which needs more caching. */
  isRemote?: boolean;
  /** Split recordings: the part's size, from which its share of the timeline is estimated. */
  sizeBytes?: number;
  /** Local files: the display name, whose extension selects the engine when `url` has none. */
  fileName?: string;
}

export interface PlaybackSource {
  /** Identifies the source in the state and in saved positions. Must hold no URL with a login. */
  id: string;
  /** `movie` is a recording over HTTP; `local` is a download or a picked file. */
  mode: PlaybackMode;
  /**
   * Live: the alternatives, of which the first that works plays. Otherwise: the parts, in order.
   * Called again for every retry and reconnect, since the receiver's address can change.
   */
  resolveLocations(signal: AbortSignal): Promise<MediaLocation[]>;
  /** The receiver's duration of all parts. It takes precedence over an implausible engine length. */
  durationMs?: number;
  /** The position to resume from. */
  startPositionMs?: number;
}
