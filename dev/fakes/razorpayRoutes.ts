import { type Request, type RequestHandler, Router } from 'express';
import { PAYMENT_CREDENTIALS } from '../settings';
import { BadRequestError, type FakeProcessor } from './FakeProcessor';

const EXPECTED_AUTHORIZATION = `Basic ${btoa(`${PAYMENT_CREDENTIALS.keyId}:${PAYMENT_CREDENTIALS.keySecret}`)}`;

type ApiRequest = Request<{ id: string }>;

function toCollection(items: object[], request: ApiRequest) {
  const page = items.slice(0, Number(request.query.count ?? 10));
  return { entity: 'collection', count: page.length, items: page };
}

export function createRazorpayRoutes(processor: FakeProcessor): Router {
  function createHandler(getResult: (request: ApiRequest) => object): RequestHandler<{ id: string }> {
    return (request, response) => {
      const sendError = (status: number, description: string) => {
        response
          .status(status)
          .json({ error: { code: status >= 500 ? 'SERVER_ERROR' : 'BAD_REQUEST_ERROR', description } });
      };
      if (request.get('authorization') !== EXPECTED_AUTHORIZATION)
        return sendError(401, 'Authentication failed');
      const fault = processor.faults.shift();
      try {
        if (!fault) return void response.json(getResult(request));
        if (fault.isApplied) getResult(request);
        sendError(fault.status, 'Injected fault');
      } catch (error) {
        if (!(error instanceof BadRequestError)) throw error;
        sendError(400, error.message);
      }
    };
  }

  const listPayments = (request: ApiRequest) =>
    toCollection(
      processor.listPayments().filter((payment) => payment.order_id === request.params.id),
      request,
    );
  const listRefunds = (request: ApiRequest) =>
    toCollection(
      processor.state.refunds.filter((refund) => refund.payment_id === request.params.id),
      request,
    );
  const createRefund = (request: ApiRequest) =>
    processor.createRefund(request.params.id, request.body, request.get('x-refund-idempotency'));

  return Router()
    .post(
      '/orders',
      createHandler(({ body }) => processor.createOrder(body.amount, body.currency)),
    )
    .get(
      '/orders/:id',
      createHandler(({ params }) => processor.getOrder(params.id)),
    )
    .get('/orders/:id/payments', createHandler(listPayments))
    .get(
      '/payments/:id',
      createHandler(({ params }) => processor.getPayment(params.id)),
    )
    .post(
      '/payments/:id/capture',
      createHandler(({ params, body }) => processor.capturePayment(params.id, body.amount)),
    )
    .get('/payments/:id/refunds', createHandler(listRefunds))
    .post('/payments/:id/refund', createHandler(createRefund));
}
