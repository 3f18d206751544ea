import { MAX_LINK_LENGTH } from '@roamtab/protocol';

const MAX_TOTAL_LENGTH = 1_000_000;
/** Counted for each entry, so that short links are bounded in number too. */
const ENTRY_OVERHEAD_LENGTH = 50;
const NO_LINK_ID = 0;

/** Numbers OSC 8 targets. Past its size limit, it evicts the least recently printed ones. */
export class LinkTable {
  private readonly idByLink = new Map<string, number>();
  private readonly linkById = new Map<number, string>();
  private lastId = NO_LINK_ID;
  private totalLength = 0;

  addLink(link: string): number {
    if (link.length > MAX_LINK_LENGTH) {
      return NO_LINK_ID;
    }
    let id = this.idByLink.get(link);
    if (id === undefined) {
      id = ++this.lastId;
      this.linkById.set(id, link);
      this.totalLength += link.length + ENTRY_OVERHEAD_LENGTH;
    }
    this.idByLink.delete(link);
    this.idByLink.set(link, id);
    if (this.totalLength > MAX_TOTAL_LENGTH) {
      this.evictOldestLinks();
    }
    return id;
  }

  getLink(id: number): string | null {
    return this.linkById.get(id) ?? null;
  }

  private evictOldestLinks(): void {
    for (const [link, id] of this.idByLink) {
      if (this.totalLength <= MAX_TOTAL_LENGTH * 0.9) {
        return;
      }
      this.idByLink.delete(link);
      this.linkById.delete(id);
      this.totalLength -= link.length + ENTRY_OVERHEAD_LENGTH;
    }
  }
}
