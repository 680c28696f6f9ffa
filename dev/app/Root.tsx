import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';
import App from '../../App';
import { httpBackend } from './httpBackend';
import { takeSettings } from './settings';
import { signIn } from './signIn';
import Workbench from './Workbench';

async function assemble(): Promise<ReactElement> {
  const { apiUrl, codesUrl, login } = takeSettings();
  const { readCodes, ...backend } = apiUrl
    ? httpBackend(apiUrl, codesUrl)
    : await (await import('./memoryBackend')).memoryBackend();
  // Loaded on demand, since each of the two breaks where the other runs.
  const device =
    Platform.OS === 'web'
      ? (await import('../browser/device')).browserDevice()
      : (await import('./phoneDevice')).phoneDevice(apiUrl);
  const services = { ...device.services, ...backend.services };

  if (login) await signIn(services, login);
  if (!readCodes) return <App services={services} />;
  const switches = [...backend.switches, ...device.switches];
  return <Workbench services={services} readCodes={readCodes} switches={switches} />;
}

const assembled = assemble();

export default function Root(): ReactElement {
  return use(assembled);
}
