export async function wipeUploads(): Promise<void> {}
