import type { HttpClient, TokenSession } from '@roamtab/protocol';
import { createContext, useContext } from 'react';
import type { DeviceServices } from './deviceServices';
import type { InputSender } from './input/inputSender';
import type { RelayClient } from './relay/relayClient';
import type { ScreenStreams } from './screen/screenStreams';
import type { UploadQueue } from './upload/uploadQueue';

export interface Services {
  device: DeviceServices;
  relayUrl: string;
  /** For routes that need no token. */
  http: HttpClient;
  session: TokenSession;
  relay: RelayClient;
  input: InputSender;
  screens: ScreenStreams;
  uploads: UploadQueue;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices needs a ServicesContext provider.');
  }
  return services;
}
