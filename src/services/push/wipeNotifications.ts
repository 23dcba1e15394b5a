export async function wipeNotifications(): Promise<void> {}
