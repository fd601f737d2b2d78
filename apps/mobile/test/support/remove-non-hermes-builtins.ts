// Hermes lacks these built-ins, so code that needs one must fail in tests as it would on a phone.
const MISSING_BUILTINS: [owner: object, name: string][] = [
  [globalThis, 'crypto'],
  [Array.prototype, 'toSorted'],
  [Intl, 'DisplayNames'],
  [Intl, 'ListFormat'],
  [Intl, 'Locale'],
  [Intl, 'PluralRules'],
  [Intl, 'RelativeTimeFormat'],
  [Intl, 'Segmenter'],
  [Intl, 'supportedValuesOf'],
  [Intl.NumberFormat.prototype, 'formatToParts'],
];

for (const [owner, name] of MISSING_BUILTINS) Reflect.deleteProperty(owner, name);
