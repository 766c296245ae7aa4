import { readFileSync } from 'node:fs';
import { decode as decodeJpeg } from 'jpeg-js';
import { describe, expect } from 'vitest';
import { DAY_MS } from '@/domain/common/time';
import { MAX_ID_FILE_BYTES } from '@/domain/party/idDocument';
import { createPassenger } from '../../dev/sample/party';
import { getMailboxId } from '../../functions/src/account/users';
import { buildFunctions } from '../../functions/src/api/buildFunctions';
import { addToCounter } from '../../functions/src/runtime/rateLimit';
import { createPdfBytes, FUTURE_SLOT, TODAY_SLOT } from '../support/builders';
import { createAuthHeaders, startFunctionsHost } from '../support/functionsHost';
import { expectRejection, test as serverTest } from '../support/serverFixture';

const PASSENGER = createPassenger(0, { idType: 'voter', idNumber: 'ABC1234567', idDocumentId: 'file-1' });

const test = serverTest.extend({
  host: async ({ server }, provide) => {
    const host = await startFunctionsHost(buildFunctions(server.context, []));
    const requestFile = async (actor, init = {}) => {
      const headers = actor.userId
        ? await createAuthHeaders(server.context.auth, server.projectId, actor)
        : {};
      return fetch(`${host.url}/idFiles/file-1?passengerId=passenger-0`, { ...init, headers });
    };
    await provide({
      ...host,
      downloadFile: requestFile,
      uploadFile: (actor, body = createPdfBytes()) => requestFile(actor, { method: 'PUT', body }),
    });
    host.stop();
  },
});

describe('idFiles', () => {
  test('returns a 5 MB file unchanged to its owner', async ({ server, host }) => {
    const bytes = createPdfBytes(MAX_ID_FILE_BYTES);
    await host.uploadFile(server.trekker, bytes);
    const response = await host.downloadFile(server.trekker);
    expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  test('accepts a repeated upload', async ({ server, host }) => {
    await host.uploadFile(server.trekker);
    expect(await (await host.uploadFile(server.trekker)).json()).toEqual({
      fileUrl: '/idFiles/file-1',
      mime: 'application/pdf',
    });
  });

  test.for([
    ['an oversized PDF', createPdfBytes(MAX_ID_FILE_BYTES + 1), 'file_too_large'],
    ['a text file', Buffer.from('This is not an image.'), 'file_type_unsupported'],
    ['a PDF that needs a password', readFileSync('test/fixtures/id/password.pdf'), 'file_needs_password'],
    ['a truncated PDF', createPdfBytes().subarray(0, 800), 'file_damaged'],
    ['a truncated JPEG', readFileSync('test/fixtures/id/truncated.jpg'), 'file_damaged'],
    ['an empty body', Buffer.alloc(0), 'file_type_unsupported'],
  ])('refuses %s', async ([, bytes, expected], { server, host }) => {
    expect((await (await host.uploadFile(server.trekker, bytes)).json()).code).toBe(expected);
  });

  test('accepts a restricted PDF that opens', async ({ server, host }) => {
    expect(
      (await host.uploadFile(server.trekker, readFileSync('test/fixtures/id/restricted.pdf'))).status,
    ).toBe(200);
  });

  test('stores a transparent image on white', async ({ server, host }) => {
    await host.uploadFile(server.trekker, readFileSync('test/fixtures/id/transparent.png'));
    const image = decodeJpeg(await (await host.downloadFile(server.trekker)).arrayBuffer());
    expect([...image.data.subarray(0, 3)]).toEqual([255, 255, 255]);
  });

  test('refuses an account with no booking that has uploaded its daily allowance', async ({
    server,
    host,
  }) => {
    await server.context.database.runAtomic((unit) =>
      addToCounter(unit, { name: 'uploads', windowMs: DAY_MS }, getMailboxId(server.trekker.contact), 80),
    );
    expect((await (await host.uploadFile(server.trekker)).json()).code).toBe('rate_limited');
  });

  test('refuses a deleted account', async ({ server, host }) => {
    await server.trekker.call('deleteAccount', {});
    expect((await host.uploadFile(server.trekker)).status).toBe(401);
  });

  test('refuses a guest', async ({ server, host }) => {
    expect((await host.uploadFile(server.guest)).status).toBe(401);
  });

  test("refuses to overwrite another user's file", async ({ server, host }) => {
    await host.uploadFile(server.trekker);
    expect((await host.uploadFile(await server.createUser())).status).toBe(403);
  });

  test('refuses a read by a stranger', async ({ server, host }) => {
    await host.uploadFile(server.trekker);
    expect((await host.downloadFile(await server.createUser())).status).toBe(403);
  });

  test.for([
    ['gate', 'on the trek date', TODAY_SLOT, 200],
    ['gate', 'on another date', FUTURE_SLOT, 403],
    ['admin', 'on another date', FUTURE_SLOT, 200],
  ])('answers a read by %s %s', async ([role, , slot, expected], { server, host }) => {
    await host.uploadFile(server.trekker);
    await server.trekker.bookSlot(slot.id, [PASSENGER]);
    expect((await host.downloadFile(server[role])).status).toBe(expected);
  });

  test("another user's file cannot be attached to an order", async ({ server, host }) => {
    await host.uploadFile(await server.createUser());
    await expectRejection(server.trekker.createOrder(FUTURE_SLOT.id, [PASSENGER]), 'id_document_missing');
  });
});

describe('api', () => {
  test.for([
    null,
    { operation: 'constructor', input: {} },
    { operation: 'getServerTime', input: { text: 'x'.repeat(300_000) } },
  ])('refuses malformed envelope %#', async (data, { host }) => {
    expect((await host.callFunction('api', data)).error.details.code).toBe('invalid_input');
  });
});

test('paymentWebhook refuses a forged signature', async ({ host }) => {
  const response = await fetch(`${host.url}/paymentWebhook`, {
    method: 'POST',
    body: '{}',
    headers: { 'X-Razorpay-Signature': 'forged' },
  });
  expect((await response.json()).code).toBe('signature_invalid');
});
