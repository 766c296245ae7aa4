export interface Clock {
  getTime(): number;
}
