/** A phone's app is updated by its store. */
export function followUpgrades(): void {}
