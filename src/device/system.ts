/** The phone's other apps and settings. */
export interface System {
  appVersion: string;
  /** The user's languages, the preferred one first. */
  languageTags(): string[];
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  copy(text: string): Promise<void>;
  paste(): Promise<string>;
}
