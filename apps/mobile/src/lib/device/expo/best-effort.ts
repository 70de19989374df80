/** For a call whose failure loses nothing and leaves nothing to retry, such as a vibration. */
export function bestEffort(call: Promise<unknown>): void {
  call.catch(() => {});
}
