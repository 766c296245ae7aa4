import { expect, test } from 'vitest';
import { TASK_HANDLERS } from '../../functions/src/api/taskHandlers';

test('every task that a domain exports has a registered handler', () => {
  const modules = import.meta.glob(['/functions/src/*/*.ts', '!**/index.ts'], { eager: true });
  const tasks = Object.values(modules)
    .flatMap(Object.values)
    .filter((value) => value?.kind && value.queue);
  expect(TASK_HANDLERS.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(tasks.map(({ kind }) => kind)),
  );
});
