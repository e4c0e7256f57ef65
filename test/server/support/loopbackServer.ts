import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text as readText} from 'node:stream/consumers';

export interface MockRequest {
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
  /** Resolves when the response is sent or the caller disconnects. */
  closed: Promise<unknown>;
}

export interface MockResponse {
  status: number;
  body: unknown;
}

export interface LoopbackServer {
  url: string;
  requests: MockRequest[];
  /** Resolves with the next request that arrives. */
  waitForRequest(): Promise<MockRequest>;
  close(): Promise<void>;
}

/** Starts a JSON server on a free port of 127.0.0.1 that records requests. */
export async function startLoopbackServer(
  handleRequest: (request: MockRequest) => MockResponse | Promise<MockResponse>,
): Promise<LoopbackServer> {
  const requests: MockRequest[] = [];
  const server = createServer(async (incoming, outgoing) => {
    const request = {
      url: incoming.url ?? '',
      headers: incoming.headers,
      closed: once(outgoing, 'close'),
      body: await readText(incoming),
    };
    requests.push(request);
    server.emit('requestRecorded', request);
    const {status, body} = await handleRequest(request);
    outgoing.writeHead(status, {'Content-Type': 'application/json'});
    outgoing.end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    async waitForRequest() {
      const [request] = await once(server, 'requestRecorded');
      return request;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
