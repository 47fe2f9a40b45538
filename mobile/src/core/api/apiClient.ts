import type {Device, TransferRequest} from '@core/device';
import {
  expireSession,
  selectSessionToken,
  type SessionRootState,
} from '@core/session';
import {
  endpoints,
  formatEndpointPath,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  type RequestParts,
} from '@porchnote/contracts';
import type {Store} from '@reduxjs/toolkit';
import {CodedError} from '@shared/utils/CodedError';
import axios, {type AxiosAdapter} from 'axios';
import {REQUEST_TIMEOUT_MS} from '@shared/constants/sync.config';
import {ApiError, SessionEndedError, throwNetworkError} from './errors';
import {parseResponse} from './parseResponse';

type UploadEndpoint = typeof endpoints.uploadMedia;
type DownloadEndpoint = typeof endpoints.downloadMedia;
type LocalTransfer = Omit<TransferRequest, 'url' | 'headers'>;
type RequestHeaders = Record<string, string>;

export interface ApiClient {
  serverUrl: string;
  callEndpoint<E extends Endpoint>(
    endpoint: E,
    request: EndpointRequest<E>,
  ): Promise<EndpointResponse<E>>;
  uploadMedia(
    request: EndpointRequest<UploadEndpoint>,
    transfer: LocalTransfer,
  ): Promise<EndpointResponse<UploadEndpoint>>;
  downloadMedia(
    request: EndpointRequest<DownloadEndpoint>,
    transfer: LocalTransfer,
  ): Promise<void>;
  /** Unlike `callEndpoint`, it settles the same whether or not `sessionToken` is still the current one. */
  callWithToken<E extends Endpoint>(
    endpoint: E,
    sessionToken: string | null,
  ): Promise<EndpointResponse<E>>;
}

interface ApiClientOptions {
  serverUrl: string;
  device: Device;
  store: Store<SessionRootState>;
  httpAdapter?: AxiosAdapter;
}

export function createApiClient({
  serverUrl,
  device,
  store,
  httpAdapter,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'text',
    validateStatus: null,
  });

  function createHeaders(sessionToken: string | null): RequestHeaders {
    return {
      'X-Platform': device.platform,
      ...(sessionToken && {Authorization: `Bearer ${sessionToken}`}),
    };
  }

  /** Runs `operation` with the current session's headers, and drops its outcome if that session has ended meanwhile. */
  async function runInSession<Result>(
    operation: (headers: RequestHeaders) => Promise<Result>,
  ): Promise<Result> {
    const sessionToken = selectSessionToken(store.getState());
    try {
      return await operation(createHeaders(sessionToken)).finally(() => {
        if (selectSessionToken(store.getState()) !== sessionToken) {
          throw new SessionEndedError();
        }
      });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'unauthenticated') {
        store.dispatch(expireSession());
      }
      throw error;
    }
  }

  async function sendRequest<E extends Endpoint>(
    endpoint: E,
    request: RequestParts,
    headers: RequestHeaders,
  ): Promise<EndpointResponse<E>> {
    const response = await http
      .request<string>({
        method: endpoint.method,
        url: serverUrl + formatEndpointPath(endpoint, request),
        // axios would label an empty POST as a form, a type that the server refuses.
        headers: {
          ...headers,
          'Content-Type': request.body !== undefined && 'application/json',
        },
        data: request.body,
      })
      .catch(throwNetworkError);
    return parseResponse(endpoint, {
      statusCode: response.status,
      body: response.data,
    });
  }

  return {
    serverUrl,

    callEndpoint: (endpoint, request) =>
      endpoint.access === 'public'
        ? sendRequest(endpoint, request, createHeaders(null))
        : runInSession(headers => sendRequest(endpoint, request, headers)),

    uploadMedia: (request, transfer) =>
      runInSession(async headers => {
        const url =
          serverUrl + formatEndpointPath(endpoints.uploadMedia, request);
        const response = await device.files
          .uploadFile({...transfer, url, headers})
          .catch(throwNetworkError);
        return parseResponse(endpoints.uploadMedia, response);
      }),

    downloadMedia: (request, transfer) =>
      runInSession(async headers => {
        const url =
          serverUrl + formatEndpointPath(endpoints.downloadMedia, request);
        const {statusCode} = await device.files
          .downloadFile({...transfer, url, headers})
          .catch(throwNetworkError);
        if (statusCode !== 200) {
          throw new CodedError(
            statusCode === 404 ? 'not_found' : 'network_error',
            `The media download got status ${statusCode}`,
          );
        }
      }),

    callWithToken: (endpoint, sessionToken) =>
      sendRequest(endpoint, {}, createHeaders(sessionToken)),
  };
}
