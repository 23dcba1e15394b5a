/** Runs asynchronous tasks one at a time, in order. A failed task does not stop later ones. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = Promise.allSettled([result]);
    return result;
  }
}
