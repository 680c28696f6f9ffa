import axios from 'axios';
import { connectOverHttp } from '../../src/api';
import type { Backend, EmailedCode } from './setup';

export function httpBackend(apiUrl: string, codesUrl?: string): Backend {
  return {
    services: { connect: connectOverHttp({ baseURL: apiUrl }) },
    readCodes: codesUrl ? async () => (await axios.get<EmailedCode[]>(codesUrl)).data : undefined,
    switches: [],
  };
}
