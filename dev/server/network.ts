import { networkInterfaces } from 'node:os';
import { listen, type Listening } from '../../server/http/listen';
import { remedy } from './remedy';

export interface Network {
  lan: boolean;
  /** What to listen on. */
  bind: string;
  /** What the app calls this computer. */
  host: string;
}

export const LOOPBACK: Network = { lan: false, bind: '127.0.0.1', host: 'localhost' };

export const lanAt = (host: string): Network => ({ lan: true, bind: '0.0.0.0', host });

export function lanAddress(interfaces = networkInterfaces()): string {
  const found = Object.values(interfaces)
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!found) throw remedy("--lan needs a network. Join the phone's Wi-Fi and try again.");
  return found.address;
}

/** `setting` is the variable that would choose another port. */
export function claimPort({ bind }: Network, port: number, setting: string): Promise<Listening> {
  return listen(bind, port).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw remedy(`Port ${port} is in use. Stop what has it, or set ${setting} to another.`);
  });
}
