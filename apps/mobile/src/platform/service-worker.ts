/** A phone app contains all of its files and is updated through its app store. */
export async function startServiceWorker(): Promise<void> {}
