const DISK_FULL = /disk is full|SQLITE_FULL/i;

/** What to tell the user about something that was thrown. */
export function reasonOf(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return DISK_FULL.test(message)
    ? 'The phone’s storage is full. Free some space and try again. Nothing that was saved is lost.'
    : message;
}
