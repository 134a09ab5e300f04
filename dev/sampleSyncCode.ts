/** The code of the fake server's sample account. Its key is the bytes 0 to 15. */
export const SAMPLE_SYNC_CODE = '000G40R40M30E209185GR38E1YZ4';
