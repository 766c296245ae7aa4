import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { sumAmounts } from '@/domain/common/money';
import { sumBy } from '@/domain/common/objects';
import { toTrailDate } from '@/domain/common/time';
import { startFakes } from '../../dev/fakes/startFakes';
import { Actor, createActor } from '../../dev/sample/Actor';
import { installTrek } from '../../dev/sample/installation';
import { createDevSettings } from '../../dev/settings';
import { processSmsReport } from '../../functions/src/alert/smsReports';
import { runMinuteJobs, runRetryJobs } from '../../functions/src/api/jobs';
import { createTaskRunner } from '../../functions/src/api/taskHandlers';
import { processWebhook } from '../../functions/src/checkout/webhook';
import { createSettingReader } from '../../functions/src/common/settings';
import { createContext } from '../../functions/src/runtime/context';
import { TASK_QUEUES } from '../../functions/src/tasks/outbox';
import { selectDueTasks } from '../../functions/src/tasks/queries';
import { createMark, NOW, TODAY } from './builders';
import { InProcessPushChannel } from './InProcessPushChannel';

/** The real handlers and adapters on an isolated emulator project, with a manual clock. */
export class TestServer {
  now = NOW;
  readonly clock = { getTime: () => this.now };
  readonly projectId = `demo-${randomUUID().slice(0, 18)}`;
  readonly app = initializeApp({ projectId: this.projectId }, this.projectId);
  readonly firestore = getFirestore(this.app);
  readonly push = new InProcessPushChannel();
  fakes;
  context;
  guest: Actor;
  trekker: Actor;
  gate: Actor;
  admin: Actor;

  async start(install = installTrek) {
    this.fakes = await startFakes(this.clock);
    this.context = this.createInstance().context;
    const { webhooks } = this.fakes.processor;
    this.fakes.inbox.sendReport = (url) =>
      processSmsReport(this.context, Object.fromEntries(new URL(url).searchParams));
    webhooks.mode = 'drop';
    webhooks.deliver = ({ body, signature }) => processWebhook(this.context, Buffer.from(body), signature);

    Object.assign(this, await install(this));
    this.guest = new Actor(this, '', '', 'trekker');
    if (this.admin) this.trekker = await createActor(this, 'asha@example.com');
    return this;
  }

  async stop() {
    this.fakes.stop();
    await deleteApp(this.app);
  }

  /** Simulates another function instance: the same database, but no shared memory. */
  createInstance(settingOverrides = {}) {
    const getSetting = createSettingReader({ ...createDevSettings(this.fakes.ports), ...settingOverrides });
    return {
      fakes: this.fakes,
      context: createContext({ app: this.app, clock: this.clock, push: this.push, getSetting }),
    };
  }

  overrideSettings(settingOverrides) {
    this.context = this.createInstance(settingOverrides).context;
  }

  createUser(contact = `${randomUUID()}@example.com`) {
    return createActor(this, contact);
  }

  getDocument(collection, id) {
    return this.context.database.find(collection, id);
  }

  listDocuments(collection) {
    return this.context.database.list({ collection });
  }

  async drainTasks() {
    const countDueTasks = (queue) => this.context.database.count(selectDueTasks(queue, this.now));
    while ((await Promise.all(TASK_QUEUES.map(countDueTasks))).some(Boolean))
      await createTaskRunner(this.context).runDueTasks();
  }

  /** Moves the clock and runs the scheduled jobs once. */
  async advanceTime(durationMs) {
    this.now += durationMs;
    await runMinuteJobs(this.context);
    await runRetryJobs(this.context);
    await this.drainTasks();
  }

  /** `quotasByTime` maps each start time to its quota. */
  savePattern(quotasByTime) {
    return this.admin.savePattern(
      Object.entries(quotasByTime).map(([startTime, quota]) => ({ startTime, quota })),
    );
  }

  closeDates(firstDate, lastDate = firstDate) {
    return this.admin.call('closeDates', {
      requestId: randomUUID(),
      firstDate,
      lastDate,
      reason: 'Heavy rain',
    });
  }

  async markAtGate(kind, booking, markedAt = this.now, fields = {}) {
    return (
      await this.gate.call('syncGateMarks', {
        marks: [{ ...createMark(kind, booking, markedAt), ...fields }],
      })
    ).rosterEntries;
  }

  listTexts(recipient) {
    return this.fakes.inbox.listMessages(recipient).map(({ text }) => text);
  }

  listSubjects(recipient) {
    return this.fakes.inbox.listMessages(recipient).map(({ subject }) => subject);
  }

  async getTakingsTotals() {
    const { days } = await this.admin.call('getTakings', {
      firstDate: TODAY,
      lastDate: toTrailDate(this.now),
    });
    return {
      collected: sumBy(days, ({ collected }) => collected),
      refunded: sumBy(days, ({ refunded }) => refunded),
    };
  }

  getProcessorTotals() {
    const payments = this.fakes.processor
      .listPayments()
      .filter(({ status }) => ['captured', 'refunded'].includes(status));
    return {
      collected: sumAmounts(payments),
      refunded: sumBy(payments, (payment) => payment.amount_refunded),
    };
  }

  listRefundedAmounts() {
    return this.fakes.processor.state.refunds
      .filter(({ status }) => status !== 'failed')
      .map(({ amount }) => amount);
  }
}
