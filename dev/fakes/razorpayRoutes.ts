import { type Request, type RequestHandler, Router } from 'express';
import { PAYMENT_CREDENTIALS } from '../settings';
import { BadRequestError, type FakeProcessor } from './FakeProcessor';

const EXPECTED_AUTHORIZATION = `Basic ${btoa(`${PAYMENT_CREDENTIALS.keyId}:${PAYMENT_CREDENTIALS.keySecret}`)}`;
const DEFAULT_PAGE_SIZE = 10;

type ApiRequest = Request<{ id: string }>;

function toCollection(items: object[]) {
  return { entity: 'collection', count: items.length, items };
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

  // Unlike Razorpay's other lists, this one has no paging.
  const listPayments = ({ params }: ApiRequest) =>
    toCollection(processor.listPayments().filter((payment) => payment.order_id === params.id));
  const listRefunds = ({ params, query }: ApiRequest) =>
    toCollection(
      processor.state.refunds
        .filter((refund) => refund.payment_id === params.id)
        .slice(0, Number(query.count ?? DEFAULT_PAGE_SIZE)),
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
