import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import express, { json } from 'express';
import type { Clock } from '../../functions/src/common/Clock';
import { LOOPBACK, startHttpServer } from '../stack/httpServer';
import { FakeInbox } from './FakeInbox';
import { FakeProcessor } from './FakeProcessor';
import { FakeWeather } from './FakeWeather';
import { createPushRoutes } from './pushRoutes';
import { createRazorpayRoutes } from './razorpayRoutes';
import { createTileRoutes } from './tileRoutes';

/** Starts a fake for each external service. They speak the real protocols, so the real adapters run. */
export async function startFakes(clock: Clock, ports = { fakes: 0, smtp: 0 }, bindAddress = LOOPBACK) {
  const processor = new FakeProcessor();
  const inbox = new FakeInbox();
  const weather = new FakeWeather(clock);

  const app = express()
    .use(cors(), json())
    .use('/razorpay/v1', createRazorpayRoutes(processor))
    .use('/sms', inbox.createSmsRoutes())
    .use('/weather', weather.createRoutes())
    .use('/tiles', createTileRoutes())
    .use('/push', createPushRoutes());
  const httpServer = await startHttpServer(app, ports.fakes, bindAddress);
  const smtpServer = inbox.createSmtpServer();
  await once(smtpServer.listen(ports.smtp, LOOPBACK), 'listening');

  return {
    app,
    processor,
    inbox,
    weather,
    ports: { fakes: httpServer.port, smtp: (smtpServer.server.address() as AddressInfo).port },
    reset() {
      for (const fake of [processor, inbox, weather]) fake.reset();
    },
    stop() {
      httpServer.stop();
      smtpServer.close();
    },
  };
}

export type Fakes = Awaited<ReturnType<typeof startFakes>>;
