import { ResourceCache } from './resourceCache';

function fillCache(keys) {
  const cache = new ResourceCache(10);
  const liveResources = new Set();
  for (const key of keys) {
    const resource = cache.getOrCreate(key, () => {
      const created = { dispose: () => liveResources.delete(created) };
      liveResources.add(created);
      return created;
    });
    expect(liveResources).toContain(resource);
  }
  return { cache, liveResources };
}

const KEYS = Array.from({ length: 1000 }, (_, index) => (index % 3 === 0 ? index % 7 : index));

test('disposes what it evicts', () => {
  expect(fillCache(KEYS).liveResources.size).toBeLessThanOrEqual(20);
});

test('disposes everything when it is disposed', () => {
  const { cache, liveResources } = fillCache(KEYS);
  cache.dispose();
  expect(liveResources.size).toBe(0);
});
