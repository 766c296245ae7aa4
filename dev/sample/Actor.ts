import { randomUUID } from 'node:crypto';
import type { Role } from '@/domain/account/schemas';
import type { Booking } from '@/domain/booking/booking';
import type { OperationInput, OperationName, OperationOutput } from '@/domain/contract/operations';
import type { Answers } from '@/domain/declaration/declaration';
import type { Passenger } from '@/domain/party/passengerSchema';
import type { SlotTemplate } from '@/domain/trail/slotSchemas';
import { TREK_ID } from '@/domain/trail/trek';
import type { Trek } from '@/domain/trail/trekSchema';
import { findOrCreateUser } from '../../functions/src/account/users';
import { runOperation } from '../../functions/src/api/runOperation';
import type { ServerContext } from '../../functions/src/runtime/context';
import { readSchedule } from '../../functions/src/trail/scheduleStore';
import packageInfo from '../../package.json';
import type { FakeProcessor } from '../fakes/FakeProcessor';
import { createOrderInput, createParty, NEGATIVE_ANSWERS } from './party';
import { SAMPLE_TREK } from './trek';

export interface Backend {
  context: ServerContext;
  fakes: { processor: FakeProcessor };
}

/** A signed-in account that calls the real handlers in-process. */
export class Actor {
  constructor(
    private readonly backend: Backend,
    readonly userId: string,
    readonly contact: string,
    readonly role: Role,
  ) {}

  call<Name extends OperationName>(name: Name, input: OperationInput<Name>): Promise<OperationOutput<Name>> {
    const token = this.userId ? { uid: this.userId, role: this.role } : null;
    return runOperation(this.backend.context, name, input, {
      token,
      ipAddress: '127.0.0.1',
      appVersion: packageInfo.version,
    });
  }

  /** Saves the sample trek with `changes`, over whatever is stored. */
  async saveTrek(changes: Partial<Trek> = {}): Promise<void> {
    const baseVersion = (await this.backend.context.database.find('treks', TREK_ID))?.version ?? 0;
    await this.call('saveTrek', { ...SAMPLE_TREK, ...changes, baseVersion });
  }

  async savePattern(pattern: SlotTemplate[]): Promise<void> {
    await this.call('saveDailyPattern', {
      pattern,
      basePattern: (await readSchedule(this.backend.context.database)).pattern,
    });
  }

  async createHold(slotId: string, count = 1): Promise<Booking> {
    return (await this.call('createHold', { requestId: randomUUID(), slotId, count })).booking;
  }

  async createOrder(slotId: string, passengers: Passenger[] = createParty(1)) {
    const { id: bookingId } = await this.createHold(slotId, passengers.length);
    const { order } = await this.call('createOrder', createOrderInput(bookingId, passengers));
    return { bookingId, orderId: order.orderId };
  }

  payOrder(orderId: string) {
    return this.call('verifyPayment', {
      orderId,
      receipt: this.backend.fakes.processor.createPayment(orderId),
    });
  }

  async invitePassenger(bookingId: string, passengerId: string): Promise<string> {
    return (
      (await this.call('createInvitation', { bookingId, passengerId })).booking.invitationCodes[
        passengerId
      ] ?? ''
    );
  }

  async acceptInvitation(code: string, answers: Answers = {}): Promise<Booking> {
    const emergencyContact = { name: 'Leela Menon', phone: '+919000000003' };
    const input = {
      code,
      answers: { ...NEGATIVE_ANSWERS, ...answers },
      rescuerNote: '',
      formVersion: 1,
      waiverAccepted: true as const,
      emergencyContact,
    };
    return (await this.call('acceptInvitation', input)).booking;
  }

  async bookSlot(slotId: string, passengers?: Passenger[]): Promise<Booking> {
    const { orderId } = await this.createOrder(slotId, passengers);
    return (await this.payOrder(orderId)).booking;
  }
}

export async function createActor(backend: Backend, contact: string): Promise<Actor> {
  const user = await backend.context.database.runAtomic((unit) => findOrCreateUser(unit, contact));
  return new Actor(backend, user.id, contact, user.role);
}
