import { boathouse } from './boathouse';
import { bookings } from './bookings';
import { finished } from './finished';
import { inLine } from './inLine';
import { oysterBar } from './oysterBar';

/** Phones are fictional 555-01xx numbers. (202) 555-0123 is left free for whoever tries the demo. */
export const DEMO_VISITS = [...inLine, ...finished, ...bookings, ...oysterBar, ...boathouse];
