export interface RecordingNotice {
  title: string;
  text: string;
}

/** Keeps readings coming with the screen off or another app in front. */
export interface BackgroundRecording {
  /** Call it from the user's tap: Android refuses a start from the background. */
  start: (notice: RecordingNotice) => Promise<void>;
  stop: () => Promise<void>;
}
