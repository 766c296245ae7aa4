import express, { json, raw } from 'express';
import { APP_VERSION_HEADER } from '@/domain/contract/protocol';
import { startHttpServer } from '../../dev/stack/httpServer';
import packageInfo from '../../package.json';

const HTTP_FUNCTION_NAMES = [
  'api',
  'requestCode',
  'verifyCode',
  'raiseSos',
  'idFiles',
  'paymentWebhook',
  'smsReports',
];

/** Serves HTTP functions with the body parsing and `rawBody` that the Cloud Functions runtime provides. */
export async function startFunctionsHost(functions, proxyAddresses = []) {
  const parserOptions = { limit: '32mb', verify: (request, _response, body) => (request.rawBody = body) };
  const app = express().use(json(parserOptions), raw({ ...parserOptions, type: () => true }));
  app.use(({ headers }, _response, next) => {
    headers['x-forwarded-for'] = [headers['x-forwarded-for'], '127.0.0.1', ...proxyAddresses]
      .filter(Boolean)
      .join(', ');
    next();
  });
  for (const name of HTTP_FUNCTION_NAMES) app.use(`/${name}`, functions[name]);
  const server = await startHttpServer(app);

  return {
    ...server,
    async callFunction(name, data, headers = {}) {
      const response = await fetch(`${server.url}/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify({ data }),
      });
      return response.json();
    },
  };
}

/** Returns headers with an unsigned ID token, which the Admin SDK accepts only with the Auth emulator. */
export async function createAuthHeaders(auth, projectId, { userId, role }) {
  await auth.importUsers([{ uid: userId }]);
  const issuedAt = Math.floor(Date.now() / 1000) + 1;
  const claims = {
    aud: projectId,
    iss: `https://securetoken.google.com/${projectId}`,
    sub: userId,
    auth_time: issuedAt,
    iat: issuedAt,
    exp: issuedAt + 3600,
    role,
  };
  const segments = [{ alg: 'none', typ: 'JWT' }, claims].map((part) =>
    Buffer.from(JSON.stringify(part)).toString('base64url'),
  );
  return { [APP_VERSION_HEADER]: packageInfo.version, Authorization: `Bearer ${segments.join('.')}.` };
}
