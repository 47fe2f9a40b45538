import type {Unsubscribe} from './subscription';

export interface Links {
  /** Resolves the link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}
