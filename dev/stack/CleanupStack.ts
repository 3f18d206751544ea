type Cleanup = () => Promise<unknown>;

/** Runs clean-up steps in reverse order of registration. A failed step does not skip the others. */
export class CleanupStack {
  private readonly cleanups: Cleanup[] = [];

  add(cleanup: Cleanup): void {
    this.cleanups.push(cleanup);
  }

  async startService<Service extends { start: Cleanup; stop: Cleanup }>(
    service: Service,
  ): Promise<Service> {
    await service.start();
    this.add(() => service.stop());
    return service;
  }

  async run(): Promise<void> {
    const errors: unknown[] = [];
    for (const cleanup of this.cleanups.splice(0).reverse()) {
      await cleanup().catch(error => errors.push(error));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }
}
