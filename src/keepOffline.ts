/** An installed app is already offline. The web twin has the work. */
export function keepOffline(): void {}
