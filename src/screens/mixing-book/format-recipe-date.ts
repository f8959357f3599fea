import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

/** Returns "9 Jan" for an ISO time in this year, and "9 Jan 2025" for any other. */
export function formatRecipeDate(isoTime: string): string {
  return format(isoTime, isThisYear(isoTime) ? 'd MMM' : 'd MMM yyyy');
}
