// Hermes has no plural rules or region names, and its DateTimeFormat cannot
// give the offsets that @date-fns/tz reads. Each polyfill builds on those above it.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-displaynames/polyfill-force.js';
import '@formatjs/intl-displaynames/locale-data/en.js';
import '@formatjs/intl-displaynames/locale-data/es.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/locale-data/es.js';
import '@formatjs/intl-datetimeformat/locale-data/es-419.js';
import '@formatjs/intl-datetimeformat/locale-data/es-MX.js';
import '@formatjs/intl-datetimeformat/locale-data/es-US.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
