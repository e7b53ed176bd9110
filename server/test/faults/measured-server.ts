process.on('message', () => process.send?.(process.resourceUsage().maxRSS));
process.channel?.unref();

await import('../../src/main');

export {};
