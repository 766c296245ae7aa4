import { Router } from 'express';
import { PNG } from 'pngjs';

const TILE_SIZE = 256;
const SESSION_TOKEN = 'local-session';

/** Draws contour-like lines that repeat at the tile's edges. */
function drawTile(): Buffer {
  const image = new PNG({ width: TILE_SIZE, height: TILE_SIZE });
  for (let index = 0; index < TILE_SIZE ** 2; index++) {
    const x = ((index % TILE_SIZE) / TILE_SIZE) * 2 * Math.PI;
    const y = (Math.floor(index / TILE_SIZE) / TILE_SIZE) * 2 * Math.PI;
    const elevation = 3 + Math.sin(x) + Math.cos(y) + Math.sin(x + 2 * y) / 3;
    const isContour = (elevation * 2.5) % 1 < 0.07;
    image.data.set(isContour ? [200, 219, 196, 255] : [228, 239, 223, 255], index * 4);
  }
  return PNG.sync.write(image);
}

/** Implements the session, viewport and tile endpoints of Google's Map Tiles API. */
export function createTileRoutes(): Router {
  let tile: Buffer | undefined;
  return Router()
    .post('/v1/createSession', (_request, response) => {
      const expiry = String(Math.floor(Date.now() / 1000) + 14 * 24 * 3600);
      response.json({
        session: SESSION_TOKEN,
        expiry,
        tileWidth: TILE_SIZE,
        tileHeight: TILE_SIZE,
        imageFormat: 'png',
      });
    })
    .use((request, response, next) => {
      if (request.query.key && request.query.session === SESSION_TOKEN) return next();
      response
        .status(403)
        .json({ error: { code: 403, message: 'Forbidden', errors: [{ reason: 'forbidden' }] } });
    })
    .get('/tile/v1/viewport', (_request, response) => {
      response.json({ copyright: 'Sample map data', maxZoomRects: [] });
    })
    .get('/v1/2dtiles/:zoom/:x/:y', (_request, response) => {
      tile ??= drawTile();
      response.type('png').send(tile);
    });
}
