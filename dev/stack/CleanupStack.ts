type Cleanup = () => Promise<unknown>;

/** Runs clean-up steps in reverse order of registration. A failed step does not skip the others. */
export class CleanupStack {
  private readonly cleanups: Cleanup[] = [];

  addCleanup(cleanup: Cleanup): void {
    this.cleanups.push(cleanup);
  }

  async startService<Service extends { start: Cleanup; stop: Cleanup }>(
    service: Service,
  ): Promise<Service> {
    await service.start();
    this.addCleanup(() => service.stop());
    return service;
  }

  async runCleanups(): Promise<void> {
    const errors: unknown[] = [];
    for (const cleanup of this.cleanups.splice(0).reverse()) {
      await cleanup().catch(error => errors.push(error));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }
}
