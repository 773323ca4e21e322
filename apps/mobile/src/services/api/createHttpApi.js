import axios from 'axios';
import { COACH_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from '../../config/timeouts';
import { ApiError } from '../../domain/ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

const NO_CONTENT = 204;

function toApiError(error) {
  const { status, data } = error.response ?? {};
  if (typeof data?.code === 'string' && typeof data.message === 'string') {
    return new ApiError(data.code, data.message, status);
  }
  return new ApiError(error.code === 'ETIMEDOUT' ? 'TIMEOUT' : 'NETWORK_ERROR', error.message);
}

function createCoachForm({ photo, ...fields }) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, String(value)));
  if (photo) form.append('photo', photo);
  return form;
}

/**
 * Creates the API client, with one method per operation of openapi.yaml. Each method rejects with
 * an ApiError.
 * @param {{ serverUrl: string, getExtraHeaders?: () => Record<string, string> }} options
 */
export function createHttpApi({ serverUrl, getExtraHeaders = () => ({}) }) {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  /**
   * A captive portal answers any request with 200, so a response counts only if its body has
   * `expectedField` or, without one, if its status is 204.
   */
  async function sendRequest(token, method, url, { expectedField, headers, ...config } = {}) {
    const authorization = token ? { Authorization: `Bearer ${token}` } : {};
    const { status, data } = await client
      .request({
        method,
        url,
        headers: { ...getExtraHeaders(), ...authorization, ...headers },
        ...config,
      })
      .catch((error) => Promise.reject(toApiError(error)));
    if (expectedField ? data?.[expectedField] === undefined : status !== NO_CONTENT) {
      throw new ApiError(
        'NETWORK_ERROR',
        `${method} ${url} returned an unexpected body with status=${status}`,
      );
    }
    return expectedField ? data : null;
  }

  return {
    /** @returns {Promise<Schemas['Identity']>} */
    signUp: () => sendRequest(null, 'POST', '/users', { expectedField: 'token' }),
    /** @returns {Promise<Schemas['Profile']>} */
    getProfile: (token) => sendRequest(token, 'GET', '/me', { expectedField: 'userId' }),
    /** @returns {Promise<Schemas['Profile']>} */
    updateProfile: (token, data) =>
      sendRequest(token, 'PATCH', '/me', { data, expectedField: 'userId' }),
    deleteProfile: (token) => sendRequest(token, 'DELETE', '/me'),
    /** @returns {Promise<Schemas['Entitlement']>} */
    updateEntitlement: (token, data) =>
      sendRequest(token, 'PUT', '/me/entitlement', { data, expectedField: 'premium' }),

    /** @returns {Promise<Schemas['GroupList']>} */
    listGroups: (token) => sendRequest(token, 'GET', '/groups', { expectedField: 'groups' }),
    /** @returns {Promise<Schemas['Group']>} */
    createGroup: (token, data) =>
      sendRequest(token, 'POST', '/groups', { data, expectedField: 'members' }),
    /** @returns {Promise<Schemas['Group']>} */
    joinGroup: (token, data) =>
      sendRequest(token, 'POST', '/memberships', { data, expectedField: 'members' }),
    /** @returns {Promise<Schemas['Group']>} */
    getGroup: (token, { groupId }) =>
      sendRequest(token, 'GET', `/groups/${groupId}`, { expectedField: 'members' }),
    /** @returns {Promise<Schemas['Group']>} */
    renameGroup: (token, { groupId, name }) =>
      sendRequest(token, 'PATCH', `/groups/${groupId}`, {
        data: { name },
        expectedField: 'members',
      }),
    /** @returns {Promise<Schemas['Group']>} */
    regenerateGroupCode: (token, { groupId }) =>
      sendRequest(token, 'POST', `/groups/${groupId}/code`, { expectedField: 'members' }),
    deleteGroup: (token, { groupId }) => sendRequest(token, 'DELETE', `/groups/${groupId}`),
    leaveGroup: (token, { groupId }) =>
      sendRequest(token, 'DELETE', `/groups/${groupId}/membership`),
    removeMember: (token, { groupId, userId }) =>
      sendRequest(token, 'DELETE', `/groups/${groupId}/members/${userId}`),

    /** @returns {Promise<Schemas['Leaderboard']>} */
    getLeaderboard: (token, { groupId, week }) =>
      sendRequest(token, 'GET', `/groups/${groupId}/leaderboard`, {
        params: { week },
        expectedField: 'rows',
      }),
    /** @returns {Promise<Schemas['WeeklyAttempt']>} */
    submitWeekly: (token, data) =>
      sendRequest(token, 'POST', '/weekly-attempts', { data, expectedField: 'score' }),

    /** @returns {Promise<Schemas['OpponentList']>} */
    listOpponents: (token) =>
      sendRequest(token, 'GET', '/opponents', { expectedField: 'opponents' }),
    /** @returns {Promise<Schemas['DuelList']>} */
    listDuels: (token) => sendRequest(token, 'GET', '/duels', { expectedField: 'duels' }),
    /** @returns {Promise<Schemas['Duel']>} */
    createDuel: (token, data) =>
      sendRequest(token, 'POST', '/duels', { data, expectedField: 'challengerId' }),
    /** @returns {Promise<Schemas['Duel']>} */
    getDuel: (token, { duelId }) =>
      sendRequest(token, 'GET', `/duels/${duelId}`, { expectedField: 'challengerId' }),
    /** @returns {Promise<Schemas['Duel']>} */
    acceptDuel: (token, { duelId }) =>
      sendRequest(token, 'POST', `/duels/${duelId}/accept`, { expectedField: 'challengerId' }),

    /** @returns {Promise<Schemas['PublishedCertificate']>} */
    publishCertificate: (token, data) =>
      sendRequest(token, 'POST', '/certificates', { data, expectedField: 'publicSlug' }),
    unpublishCertificate: (token, { id }) => sendRequest(token, 'DELETE', `/certificates/${id}`),
    /** @param {Schemas['CreateReportRequest']} data */
    createReport: (token, data) => sendRequest(token, 'POST', '/reports', { data }),

    /** @returns {Promise<Schemas['CoachReply']>} */
    askCoach: (token, question) =>
      sendRequest(token, 'POST', '/coach', {
        data: createCoachForm(question),
        // Android rejects form data that carries axios's default URL-encoded content type.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: COACH_TIMEOUT_MS,
        expectedField: 'answer',
      }),
  };
}
