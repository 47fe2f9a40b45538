import {createResponse, parseRequest} from './contractValidation';
import {DEFAULT_RESPONSES} from './defaultResponses';
import {createFakeSocket} from './fakeSocket';

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () =>
      reject(new Error('signal was aborted')),
    ),
  );
}

/**
 * Answers each endpoint from `responses[name]`: a body, a Response, or a function of the
 * request that returns one. It checks both directions against the contracts and has no rules.
 */
export class InMemoryServer {
  isReachable = true;
  requests = [];
  socketEvents = [];
  /** Contract violations and missing responses. */
  errors = [];
  sockets = [];
  holdsByName = new Map();

  constructor(responses) {
    this.responses = {...DEFAULT_RESPONSES, ...responses};
  }

  /** Returns the `{params, querystring, body}` of each request to the endpoint, oldest first. */
  getRequests(endpointName) {
    return this.requests
      .filter(({name}) => name === endpointName)
      .map(({request}) => request);
  }

  /** Delays the endpoint's responses until the returned function is called. */
  holdResponses(endpointName) {
    let releaseResponses;
    this.holdsByName.set(
      endpointName,
      new Promise(resolve => (releaseResponses = resolve)),
    );
    return releaseResponses;
  }

  setReachable(isReachable) {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.sockets.forEach(socket => socket.disconnect());
    }
  }

  emitEvent(name, payload) {
    this.sockets.forEach(socket => socket.receiveEvent(name, payload));
  }

  assertReachable() {
    if (!this.isReachable) {
      throw new Error('The request failed because isReachable is false');
    }
  }

  async handleRequest(url, options) {
    try {
      const {name, request} = parseRequest(url, options);
      this.requests.push({name, request});
      await this.holdsByName.get(name);
      const response = this.responses[name];
      return createResponse(
        name,
        typeof response === 'function' ? await response(request) : response,
      );
    } catch (error) {
      this.errors.push(error);
      throw error;
    }
  }

  fetch = async (url, options) => {
    this.assertReachable();
    const response = await Promise.race([
      this.handleRequest(url, options),
      rejectOnAbort(options.signal),
    ]);
    this.assertReachable();
    return response;
  };

  httpAdapter = async ({url, method, data}) => {
    const response = await this.fetch(url, {
      method: method.toUpperCase(),
      body: data,
    });
    return {status: response.status, data: await response.text()};
  };

  createSocket = () => {
    const socket = createFakeSocket(this);
    this.sockets.push(socket);
    return socket;
  };
}
