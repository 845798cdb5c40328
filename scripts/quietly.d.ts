export function runQuietly(progress: string, command: string, cwd?: string): void;
