// Lingui's plural messages need Intl.PluralRules, which Hermes lacks. Its polyfill needs Intl.Locale.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
