import type {Plugin} from 'vite';

/** Serves a base URL for each failure that the real summary client must handle. */
export function createSummaryFaultsPlugin(): Plugin {
  return {
    name: 'summary-faults',
    configureServer({middlewares}) {
      middlewares.use('/faults/offline', request => request.socket.destroy());
      // Reads the request and never responds.
      middlewares.use('/faults/timeout', request => request.resume());
      middlewares.use('/faults/serverError', (_request, response) =>
        response.writeHead(500).end(),
      );
    },
  };
}
