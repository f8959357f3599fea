import { format } from 'date-fns/format';

/** Returns a local time such as "3 March 2026 at 14:05". */
export function formatBackupTime(isoTime: string): string {
  return format(new Date(isoTime), "d MMMM yyyy 'at' HH:mm");
}

export function describeLastBackup(lastBackupAt: string | null): string {
  return lastBackupAt ? `Last backup: ${formatBackupTime(lastBackupAt)}` : 'No backup yet';
}
