import QuickLRU from 'quick-lru';

/**
 * A bounded cache of Skia objects, whose memory the garbage collector does not see. Disposing an
 * evicted object is safe: a picture keeps its own reference to all that was drawn into it.
 */
export class ResourceCache<Key, Resource extends { dispose(): void }> {
  private readonly resources: QuickLRU<Key, Resource>;

  /** Holds between `minCount` and twice as many resources once it is full. */
  constructor(minCount: number) {
    this.resources = new QuickLRU({
      maxSize: minCount,
      onEviction: (_, resource) => resource.dispose(),
    });
  }

  getOrCreate(key: Key, createResource: () => Resource): Resource {
    let resource = this.resources.get(key);
    if (!resource) {
      resource = createResource();
      this.resources.set(key, resource);
    }
    return resource;
  }

  dispose(): void {
    this.resources.forEach(resource => resource.dispose());
    this.resources.clear();
  }
}
