import { createHttpApi } from './api/createHttpApi';
import { clock } from './clock';
import { device } from './device';
import { haptics } from './haptics';
import { identityStorage } from './identityStorage';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { network } from './network';
import { photos } from './photos';
import { random } from './random';
import { share } from './share';
import { storage } from './storage';
import { unavailableBilling } from './unavailableBilling';

/**
 * Assembles the services of a phone build that talks to the server at `serverUrl`.
 * @param {{ serverUrl: string }} options
 * @returns {import('../context/ServicesContext').Services}
 */
export function createNativeServices({ serverUrl }) {
  return {
    serverUrl,
    api: createHttpApi({ serverUrl }),
    billing: unavailableBilling,
    clock,
    device,
    haptics,
    identityStorage,
    lifecycle,
    links,
    network,
    photos,
    random,
    share,
    storage,
  };
}
