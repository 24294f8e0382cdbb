import { act, renderHook } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { SPINNER_DELAY_MS } from '../../src/constants/layout.constant';
import { useExclusiveTask } from '../../src/hooks/useExclusiveTask';

const TASK_DURATION_MS = 2 * SPINNER_DELAY_MS;

let result;
let task;

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  task = jest.fn(() => delay(TASK_DURATION_MS));
  ({ result } = renderHook(useExclusiveTask));
  result.current.runTask(task);
});

afterEach(() => jest.useRealTimers());

test('ignores a second task while the first is running', () => {
  result.current.runTask(task);

  expect(task).toHaveBeenCalledTimes(1);
});

test('runs a second task after the first has finished', async () => {
  await advanceTime(TASK_DURATION_MS);

  result.current.runTask(task);

  expect(task).toHaveBeenCalledTimes(2);
});

test.each([
  ['before the spinner delay', SPINNER_DELAY_MS - 1, false],
  ['after the spinner delay', SPINNER_DELAY_MS, true],
  ['after the task', TASK_DURATION_MS, false],
])('isSlow %s', async (_moment, elapsedMs, expectedIsSlow) => {
  await advanceTime(elapsedMs);

  expect(result.current.isSlow).toBe(expectedIsSlow);
});
