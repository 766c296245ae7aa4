import path from 'node:path';
import express, { static as serveStatic } from 'express';
import { startHttpServer } from './httpServer';

/** Serves an exported web build as a single-page application. */
export function startWebServer(buildDirectory: string, port: number, bindAddress?: string) {
  const root = path.resolve(buildDirectory);
  const app = express()
    .use(serveStatic(root))
    .use((_request, response) => response.sendFile('index.html', { root }));
  return startHttpServer(app, port, bindAddress);
}
