// The only host globals that the contract uses. Hermes, browsers and Node all provide them.
declare function setTimeout(callback: () => void, delayMs: number): number;
declare function clearTimeout(timer: number | undefined): void;
