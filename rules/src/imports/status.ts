import { STATUS_WORDS } from '../sheets/guestColumns';
import { squash } from './headers';
import type { RowCells } from './RowCells';

const ENDED =
  /^(served|cancell?ed|noshow(ed)?|seated|seen|done|completed?|finished|closed|removed|deleted|left|gone|walked(out|away)|checkedout|missed|expired|declined|withdrawn)$/;
const LIVE =
  /^(wait|(on)?wait(ing)?list(ed)?|queued|in(line|queue|progress|service)|new|open|active|pending|scheduled|reserved|upcoming|arrived|checkedin|here|late|called|texted|paged|alerted|ready|serving)$/;
const EXPORTED = Object.values(STATUS_WORDS).map(squash);

/** Whether the row's status says that the visit is over. A word we don't know is a problem. */
export function readEnded(cells: RowCells): boolean {
  const written = cells.value('status');
  const word = squash(written);
  if (ENDED.test(word)) return true;
  if (written && !LIVE.test(word) && !EXPORTED.includes(word))
    cells.refuse({ code: 'importStatusUnknown' }, 'status');
  return false;
}
