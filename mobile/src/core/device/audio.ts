export interface AudioRecorder {
  /** Call only after the microphone permission is granted. An interruption only ends the progress calls. */
  startRecording(onProgress: (durationMs: number) => void): Promise<void>;
  /** Resolves the URI of a temporary m4a file, or null when no recording is running. */
  stopRecording(): Promise<string | null>;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

export interface AudioPlayer {
  /** `uri` must be a local file. */
  startPlayback(uri: string, listener: PlaybackListener): Promise<void>;
  stopPlayback(): Promise<void>;
}
