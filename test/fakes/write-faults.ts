/** Counts writes and makes a chosen one fail, as a full disk would. */
export function createWriteFaults() {
  let writeCount = 0;
  let failingWriteNumber = 0;

  return {
    /** A fake calls this before each write. */
    recordWrite() {
      writeCount += 1;
      if (writeCount === failingWriteNumber) throw new Error('Injected write failure');
    },
    /** Makes the `offset`th write from now fail, once. */
    failWrite(offset = 1) {
      failingWriteNumber = writeCount + offset;
    },
    getWriteCount: () => writeCount,
  };
}
