import { Router } from 'express';

/** A message log that `httpPushChannel` appends to and polls. */
export function createPushRoutes(): Router {
  const messages: { topic: string; payload: object }[] = [];
  return Router()
    .post('/', (request, response) => {
      messages.push(request.body);
      response.sendStatus(204);
    })
    .get('/', (request, response) => {
      const startIndex = request.query.cursor ? Number(request.query.cursor) : messages.length;
      response
        .set('Cache-Control', 'no-store')
        .json({ cursor: messages.length, messages: messages.slice(startIndex) });
    });
}
