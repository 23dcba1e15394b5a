export async function wipeLocalFiles(): Promise<void> {}
