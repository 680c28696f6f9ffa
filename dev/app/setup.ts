import type { Services } from '../../src/services';
import type { Switch } from './switch';

export interface EmailedCode {
  email: string;
  code: string;
}

/** The newest first. */
export type ReadCodes = () => Promise<EmailedCode[]>;

/** A real phone, or a browser that stands in for one. */
export interface Device {
  services: Omit<Services, 'connect'>;
  switches: Switch[];
}

/** The real server or the in-memory API. Its services are used over the device's. */
export interface Backend {
  services: Pick<Services, 'connect'> & Partial<Services>;
  switches: Switch[];
  /** Without an inbox to read, no panel is drawn. */
  readCodes?: ReadCodes;
}
