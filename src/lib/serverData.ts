export interface ServerData<Data> {
  /** Undefined until the server has answered. */
  data: Data | undefined;
  error: Error | null;
  refetch?: () => unknown;
}
