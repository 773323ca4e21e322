import { createContext, useContext } from 'react';

/**
 * Everything outside JavaScript that the app uses. An entry file creates these and passes them to
 * App. Each `subscribe` function returns a function that unsubscribes.
 *
 * @typedef {object} Services
 * @property {string} serverUrl
 * @property {ReturnType<typeof import('../services/api/createHttpApi').createHttpApi>} api
 * @property {Billing} billing
 * @property {{ now: () => number }} clock
 * @property {{ getLocales: () => string[], getAppVersion: () => string }} device
 * @property {{ trigger: (type: 'selection' | 'success' | 'error' | 'warning') => void }} haptics
 * @property {IdentityStorage} identityStorage
 * @property {{ subscribeToForeground: (listener: () => void) => () => void }} lifecycle
 * @property {{ openUrl: (url: string) => Promise<void> }} links
 * @property {{ subscribe: (listener: (isOnline: boolean) => void) => () => void }} network
 * @property {Photos} photos
 * @property {{ createUuid: () => string, createSeed: () => number }} random
 * @property {{ open: (content: { message: string, url?: string }) => Promise<void> }} share
 * @property {Storage} storage
 */

/**
 * @typedef {object} Storage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 */

/**
 * @typedef {object} IdentityStorage
 * @property {() => Promise<{ userId: string, token: string } | null>} read Rejects if unreadable.
 * @property {(identity: { userId: string, token: string }) => Promise<void>} write
 * @property {() => Promise<void>} clear
 */

/**
 * @typedef {object} Photos
 * @property {(source: 'camera' | 'library') => Promise<{ status: 'picked', fileName: string }
 *   | { status: 'cancelled' | 'denied' }>} pick Stores a resized JPEG. Rejects on any other failure.
 * @property {(fileName: string) => string} getUri
 * @property {(fileName: string) => object} getUploadPart A value for `FormData.append`.
 * @property {() => Promise<string[]>} listFileNames
 * @property {(fileName: string) => Promise<void>} remove
 */

/**
 * Every method rejects when the store is unreachable. docs/billing.md has the full contract.
 *
 * @typedef {typeof import('../domain/access').NO_ENTITLEMENT} Entitlement
 * @typedef {object} Billing
 * @property {() => Promise<{ id: string, price: number, priceText: string, hasTrial: boolean }[]>} getPlans
 * @property {(planId: string) => Promise<{ status: 'purchased' | 'pending' | 'cancelled',
 *   entitlement: Entitlement }>} purchase
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} getEntitlement
 * @property {string} managementUrl The store's subscription management page.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
