export interface DownloadNotification {
  /** Name of the Android notification channel, shown in the system settings. */
  channelName: string;
  title: string;
  body: string;
}

/** One silent notification whose text is replaced. Without permission nothing is shown. */
export interface Notifications {
  /** Prompts only while the user has not decided. Resolves with whether permission is granted. */
  requestPermission(): Promise<boolean>;
  showDownloadProgress(notification: DownloadNotification): Promise<void>;
  dismissDownloadProgress(): Promise<void>;
}
