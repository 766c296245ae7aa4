import { request as sendRequest } from 'node:http';
import { pipeline, Transform } from 'node:stream';
import { LOOPBACK, startHttpServer } from '../../dev/stack/httpServer';

/** The browser's only route to the network. It refuses non-loopback hosts and simulates bad connections. */
export class NetworkProxy {
  latencyMs = 0;
  bytesPerSecond = Infinity;
  /** The number of documents that Firestore has sent to the browser. */
  documentReadCount = 0;
  url = '';
  private mode: 'online' | 'offline' | 'hanging' = 'online';
  private server;
  /** Precaching costs seconds, so the service worker's script is withheld until a test needs it. */
  private withheldRequests: (() => void)[] | null = [];

  async start() {
    this.server = await startHttpServer((request, response) => this.forwardRequest(request, response));
    this.url = this.server.url;
    return this;
  }

  stop() {
    this.server.stop();
  }

  setMode(mode: typeof this.mode) {
    this.mode = mode;
    if (mode !== 'hanging') this.server.closeConnections();
  }

  releaseServiceWorker() {
    const requests = this.withheldRequests ?? [];
    this.withheldRequests = null;
    for (const forward of requests) forward();
  }

  private createThrottle() {
    return new Transform({
      transform: (chunk, _encoding, callback) => {
        if (this.mode === 'hanging') return;
        if (this.bytesPerSecond === Infinity) callback(null, chunk);
        else setTimeout(callback, (1000 * chunk.length) / this.bytesPerSecond, null, chunk);
      },
    });
  }

  private forwardRequest(request, response) {
    if (this.mode === 'offline' || new URL(request.url).hostname !== LOOPBACK) return void response.destroy();
    if (this.mode === 'hanging') return;

    if (this.withheldRequests && request.url.endsWith('/sw.js'))
      return void this.withheldRequests.push(() => this.forwardRequest(request, response));
    const upstream = sendRequest(
      request.url,
      { method: request.method, headers: request.headers, agent: false },
      (upstreamResponse) => {
        const throttle = this.createThrottle();
        setTimeout(() => {
          response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
          pipeline(upstreamResponse, throttle, response, () => {});
          if (request.url.includes('/Listen/')) {
            throttle.on(
              'data',
              (chunk) => (this.documentReadCount += String(chunk).split('"documentChange"').length - 1),
            );
          }
        }, this.latencyMs);
      },
    );
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    request.pipe(this.createThrottle()).pipe(upstream);
  }
}
