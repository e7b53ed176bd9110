import pLimit from 'p-limit';

// Files and sharp share libuv's four threads with password hashing, and its
// queue is first come, first served. So a crowd of uploads waits here instead.

/** Each holds a whole file in memory. */
export const limitReading = pLimit(4);

export const limitFlushing = pLimit(4);

/** Encoding holds a thread for long, and a large picture takes 100 MB meanwhile. */
export const limitEncoding = pLimit(1);
