/** Items filed by name, each under one name at most. */
export class Groups<Item> {
  private readonly items = new Map<string, Set<Item>>();
  private readonly names = new Map<Item, string>();

  get(name: string): Iterable<Item> {
    return this.items.get(name) ?? [];
  }

  add(name: string, item: Item): void {
    this.names.set(item, name);
    this.items.set(name, (this.items.get(name) ?? new Set<Item>()).add(item));
  }

  remove(item: Item): void {
    const name = this.names.get(item);
    if (name === undefined) return;
    this.names.delete(item);
    const group = this.items.get(name);
    group?.delete(item);
    if (group?.size === 0) this.items.delete(name);
  }
}
