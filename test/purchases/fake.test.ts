import { createSettableClock } from '../../dev/node/clock.node';
import { createMemoryKeyValueStore } from '../../dev/node/keyValue.node';
import { createFakePurchaseService, SLOW_RESPONSE_MS } from '../../dev/purchases/purchase.fake';
import { TEST_DATE_TIME } from '../support/platform.support';
import { describePurchaseContract } from './purchase.contract';

function createSubject(keyValueStore = createMemoryKeyValueStore()) {
  let currentBehavior = 'success';
  return {
    service: createFakePurchaseService({
      keyValueStore,
      clock: createSettableClock(TEST_DATE_TIME),
      getBehavior: () => currentBehavior,
    }),
    setBehavior(behavior) {
      currentBehavior = behavior;
    },
  };
}

describePurchaseContract('the fake purchase service', createSubject);

describe('the fake purchase service', () => {
  afterEach(() => jest.useRealTimers());

  test('keeps its entitlement after a restart', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    await createSubject(keyValueStore).service.purchase('annual');

    const { value } = await createSubject(keyValueStore).service.getEntitlement();

    expect(value.kind).toBe('annual');
  });

  test('completes a slow purchase only after the delay', async () => {
    jest.useFakeTimers();
    const { service, setBehavior } = createSubject();
    const onResult = jest.fn();
    setBehavior('slow');
    service.purchase('annual').then(onResult);

    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS - 1);
    expect(onResult).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ status: 'success' }));
  });
});
