import openApi from '../../server/openapi.json';
import { httpClient } from '../../src/services/apiClient';
import { createSchemaSample, NOW } from './samples';

class ErrorResponse {
  constructor(status, body) {
    Object.assign(this, { status, body });
  }
}

export function createErrorResponse(status, code, extraFields) {
  return new ErrorResponse(status, { code, message: code, ...extraFields });
}

function findPathTemplate(url) {
  return openApi.paths[url]
    ? url
    : Object.keys(openApi.paths).find(template =>
        new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(url),
      );
}

function createDefaultBody(template, method) {
  const { responses } = openApi.paths[template][method];
  const [, success] = Object.entries(responses).find(
    ([status]) => status < 300,
  );
  const schema = success.content?.['application/json']?.schema;
  return schema && createSchemaSample(schema);
}

/**
 * Answers the app's HTTP calls, and returns the list of requests received.
 *
 * `responses` maps an operation ("GET /sessions") to a body, a `createErrorResponse`
 * result, or a function of the request that returns either, or throws for a dropped
 * connection. Other operations get a sample that satisfies openapi.json.
 */
export function installFakeApi(responses = {}) {
  const requests = [];
  httpClient.defaults.adapter = async ({ method, url, params, data }) => {
    const template = findPathTemplate(url);
    const operation = `${method.toUpperCase()} ${template}`;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const request = { operation, url, query: params, body };
    requests.push(request);

    const response =
      operation in responses
        ? responses[operation]
        : createDefaultBody(template, method);
    const result =
      typeof response === 'function' ? await response(request) : response;
    const isError = result instanceof ErrorResponse;
    return {
      status: isError ? result.status : 200,
      data: isError ? result.body : result,
      headers: { 'x-server-time': NOW },
    };
  };
  return requests;
}
