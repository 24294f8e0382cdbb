import { baseApi } from '../../src/store/base.api';

const FRAME_TIMEOUT_MS = 50;

/** Resolves to the action's result once its listeners have finished. Requires fake timers. */
export async function dispatchAction(store, action) {
  const result = store.dispatch(action);
  await jest.advanceTimersByTimeAsync(FRAME_TIMEOUT_MS);
  return result;
}

/** Resolves to the data of a call that is expected to succeed. */
export async function callEndpoint(store, name, argument) {
  const { data, error } = await dispatchAction(store, baseApi.endpoints[name].initiate(argument));
  expect(error).toBeUndefined();
  return data;
}
