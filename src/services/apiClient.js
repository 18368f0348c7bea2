import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';

import { createStore } from '../utils/createStore';
import { ApiError } from './apiError';
import { recordServerTime } from './clock';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export const REQUEST_TIMEOUT_MS = 15000;
const UPLOAD_TIMEOUT_MS = 60000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

/** False from a request that got no answer from the server until one that does. */
export const reachabilityStore = createStore(true);

let credentials = null;

export function setApiUrl(apiUrl) {
  httpClient.defaults.baseURL = apiUrl;
}

export function getApiUrl() {
  return httpClient.defaults.baseURL;
}

/** Sets `{token, userId, onRevoked}` for later calls, or null after sign-out. */
export function setCredentials(nextCredentials) {
  credentials = nextCredentials;
}

/** Returns the id of the user whose token the next call carries, if any. */
export function getAuthenticatedUserId() {
  return credentials?.userId;
}

/** Resolves a relative `photoUrl` or `logoUrl` against the API address. */
export function resolveMediaUrl(url) {
  return url?.startsWith('/') ? getApiUrl() + url : url;
}

/**
 * Calls `operation`, written as in openapi.json ("GET /sessions/{session_id}"),
 * and returns the response body. Every failure is an `ApiError`.
 *
 * `params` fills the path; other options are axios's.
 */
export async function callApi(
  operation,
  { params = {}, query, body, ...options } = {},
) {
  const [method, pathTemplate] = operation.split(' ');
  const requestCredentials = credentials;
  const response = await sendRequest({
    ...options,
    method,
    url: pathTemplate.replace(/{(\w+)}/g, (_match, name) =>
      encodeURIComponent(params[name]),
    ),
    params: query,
    data: body,
    headers: {
      ...options.headers,
      Authorization: credentials ? `Bearer ${credentials.token}` : undefined,
    },
  });
  if (response.status < 300) {
    return response.data;
  }
  if (response.data?.code === 'invalid_token') {
    requestCredentials?.onRevoked();
  }
  throw new ApiError({
    code: 'internal_server_error',
    ...response.data,
    status: response.status,
  });
}

/** Sends `file`, as a picker adapter returns it, in the multipart field "file". */
export function uploadFile(operation, file, options) {
  const body = new FormData();
  body.append('file', file);
  return callApi(operation, {
    ...options,
    body,
    timeout: UPLOAD_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
}

async function sendRequest(config) {
  if (!onlineManager.isOnline()) {
    throw new ApiError({ code: 'offline' });
  }
  let response;
  try {
    response = await httpClient.request(config);
  } catch (error) {
    reachabilityStore.setValue(false);
    const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
    throw new ApiError({ code });
  }
  // A response without this header comes from a captive portal or a proxy.
  const serverTime = response.headers['x-server-time'];
  reachabilityStore.setValue(Boolean(serverTime));
  if (!serverTime) {
    throw new ApiError({ code: 'unreachable' });
  }
  recordServerTime(serverTime);
  return response;
}
