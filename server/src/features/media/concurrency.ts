import pLimit from 'p-limit';

// Files and sharp share libuv's four threads with password hashing, and its
// queue is first come, first served. So a crowd of uploads waits here instead.

export const limitConcurrency = pLimit(4);

/** Encoding holds a thread for long, and a large picture takes 100 MB meanwhile. */
export const limitEncoding = pLimit(1);
