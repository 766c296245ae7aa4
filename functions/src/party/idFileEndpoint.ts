import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { isPaid } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { AppError } from '@/domain/common/errors';
import { idSchema } from '@/domain/common/fields';
import { toTrailDate } from '@/domain/common/time';
import { authorizeCaller, recordAudit } from '../account';
import { selectBookingsWithIdDocument } from '../booking';
import type { ServerContext } from '../runtime/context';
import { parseInput, sendErrorResponse } from '../runtime/errorMapping';
import type { Caller } from '../runtime/handler';
import type { IdDocument } from './documents';
import { readIdFile, storeIdFile } from './idFileStorage';

async function verifyBearerToken({ auth }: ServerContext, request: Request) {
  try {
    return await auth.verifyIdToken(request.get('authorization')?.replace(/^Bearer /, '') ?? '');
  } catch {
    throw new AppError('unauthenticated');
  }
}

/** Allows an administrator, or a gate checker on the trek date, and logs the read. */
async function authorizeStaffRead(context: ServerContext, caller: Caller, document: IdDocument) {
  if (caller.role === 'trekker') throw new AppError('forbidden');
  await context.database.runAtomic(async (unit) => {
    const bookings = (await unit.list(selectBookingsWithIdDocument(document.id))).filter(isPaid);
    const todaysBooking = bookings.find((booking) => booking.date === toTrailDate(unit.now));
    if (caller.role !== 'admin' && !todaysBooking) throw new AppError('forbidden');
    recordAudit(
      unit,
      caller,
      'id_document_read',
      todaysBooking ? formatBookingId(todaysBooking.id) : document.id,
    );
  });
}

/** `PUT /{documentId}?passengerId=` stores the request body. `GET /{documentId}` returns it. */
export async function handleIdFileRequest(context: ServerContext, request: Request, response: Response) {
  try {
    const token = await verifyBearerToken(context, request);
    const caller = await authorizeCaller(context, 'user', { token, ipAddress: '', appVersion: '' });
    const id = parseInput(idSchema, request.path.split('/').at(-1));

    if (request.method === 'PUT') {
      const identity = {
        id,
        userId: token.uid,
        passengerId: parseInput(idSchema, request.query.passengerId),
      };
      const { fileUrl, mime } = await storeIdFile(
        context.database,
        identity,
        request.rawBody ?? Buffer.alloc(0),
      );
      response.json({ fileUrl, mime });
      return;
    }
    if (request.method !== 'GET')
      throw new AppError('invalid_input', { reason: 'Expected the method GET or PUT' });

    const document = await context.database.get('idDocuments', id);
    if (document.userId !== token.uid) await authorizeStaffRead(context, caller, document);
    const bytes = await readIdFile(context.database, document);
    response.set({
      'Content-Type': document.mime,
      'Cache-Control': 'no-store',
      'X-Content-Type-Options': 'nosniff',
    });
    response.send(bytes);
  } catch (error) {
    sendErrorResponse(response, error, 'idFiles');
  }
}
