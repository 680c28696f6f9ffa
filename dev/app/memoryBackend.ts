import { random } from '../../src/device/expo/random';
import type { Storage } from '../../src/device/storage';
import type { Vault } from '../../src/device/vault';
import { FAULTS, createFakeApi, type Fault } from '../fake';
import { fillShowcase } from '../samples/showcase';
import { freshCode } from './freshCode';
import type { Backend, EmailedCode } from './setup';

const FAULT_LABELS: Record<Fault, string> = {
  timeout: 'API times out',
  notFound: 'API answers 404',
  unauthorized: 'API answers 401',
};

function memoryStorage(): Storage {
  const values = new Map<string, string>();
  return {
    keys: async () => [...values.keys()],
    read: async (keys) => keys.map((key) => values.get(key)),
    write: async (key, value) => void values.set(key, value),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

function memoryVault(): Vault {
  let kept: string | undefined;
  return {
    read: async () => kept,
    write: async (secret) => void (kept = secret),
    clear: async () => (kept = undefined),
  };
}

/** The phone's copy is in memory too, so a reload leaves no copy of an account that is gone. */
export async function memoryBackend(): Promise<Backend> {
  let codes: EmailedCode[] = [];
  let fault: Fault | undefined;
  const readCodes = async (): Promise<EmailedCode[]> => codes;
  const { connect, setFault } = createFakeApi({
    random,
    onCode: (email, code) => (codes = [{ email, code }, ...codes]),
  });

  await fillShowcase(async (email) => {
    const { token } = await connect().auth.signIn(await freshCode(connect, readCodes, email));
    return connect(token);
  }, Date.now());
  codes = [];

  return {
    services: { connect, storage: memoryStorage(), vault: memoryVault() },
    readCodes,
    switches: FAULTS.map((each) => ({
      label: FAULT_LABELS[each],
      isOn: () => fault === each,
      set(on) {
        fault = on ? each : undefined;
        setFault(fault);
      },
    })),
  };
}
