// Removes the built-ins that Node has and Hermes lacks on at least one platform, so that a test which uses one fails.
// app/i18n/polyfills.ts restores the Intl classes that the app needs.
const MISSING_MEMBERS = [
    [Array.prototype, ['toSorted']],
    [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
    [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
    [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
];

for (const [builtIn, memberNames] of MISSING_MEMBERS) {
    memberNames.forEach((memberName) => delete builtIn[memberName]);
}
