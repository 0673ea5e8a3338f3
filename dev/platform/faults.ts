export type Fault = 'slowReads' | 'failedReads' | 'slowWrites' | 'fullDisk' | 'deniedPhotos' | 'missingKey';

export const FAULT_STORAGE_KEY = 'fault';

/** Run `localStorage.fault = 'fullDisk'` in the browser's console to see a loading, error or denied state. */
export function isFaultActive(fault: Fault): boolean {
  return localStorage.getItem(FAULT_STORAGE_KEY) === fault;
}
