/** What `logError` has sent to the console in this test. */
export const log = [];
