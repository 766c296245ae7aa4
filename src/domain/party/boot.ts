// The part of this domain that start-up uses to draw a stored ticket.
export { isMinor } from './passenger';
