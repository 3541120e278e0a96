/** The caches, clients and engines that features keep for one server's life. */
export class Resources {
  private readonly instances = new Map<object, unknown>();
  private readonly closers: (() => unknown)[] = [];

  obtain<Value>(
    key: object,
    open: () => Value,
    close?: (value: Value) => unknown,
  ): Value {
    if (!this.instances.has(key)) {
      const value = open();
      this.instances.set(key, value);
      this.closers.unshift(() => close?.(value));
    }
    return this.instances.get(key) as Value;
  }

  async close() {
    for (const close of this.closers) {
      await close();
    }
  }
}
