/** A row of the panel. Stand-ins ask it at each use, so a change takes effect at once. */
export interface Switch {
  label: string;
  isOn(): boolean;
  set(on: boolean): void;
}
