import { onlineManager } from '@tanstack/react-query';

import {
  callApi,
  httpClient,
  setCredentials,
} from '../../src/services/apiClient';
import { getNow } from '../../src/services/clock';
import { createErrorResponse, installFakeApi } from '../support/fakeApi';
import { NOW } from '../support/samples';

const onRevoked = jest.fn();

beforeEach(() => {
  onRevoked.mockClear();
  onlineManager.setOnline(true);
  setCredentials({ token: 'token', userId: 'maya', onRevoked });
});

test('a revoked token ends the login', async () => {
  installFakeApi({ 'GET /me': createErrorResponse(401, 'invalid_token') });

  await expect(callApi('GET /me')).rejects.toMatchObject({ status: 401 });
  expect(onRevoked).toHaveBeenCalledTimes(1);
});

test('a server error keeps the login', async () => {
  installFakeApi({
    'GET /me': createErrorResponse(500, 'internal_server_error'),
  });

  await expect(callApi('GET /me')).rejects.toMatchObject({ status: 500 });
  expect(onRevoked).not.toHaveBeenCalled();
});

test.each([200, 401, 502])(
  'a foreign page with status %d counts as no answer',
  async status => {
    httpClient.defaults.adapter = async () => ({
      status,
      data: '<html>',
      headers: {},
    });

    await expect(callApi('GET /me')).rejects.toMatchObject({
      code: 'unreachable',
      status: undefined,
    });
  },
);

test('an offline call fails without a request', async () => {
  const requests = installFakeApi();
  onlineManager.setOnline(false);

  await expect(callApi('GET /me')).rejects.toMatchObject({ code: 'offline' });
  expect(requests).toEqual([]);
});

test('a response corrects a wrong phone clock', async () => {
  jest.useFakeTimers({ now: new Date('2020-01-01') });
  installFakeApi();

  await callApi('GET /me');

  expect(getNow()).toBe(Date.parse(NOW));
});
