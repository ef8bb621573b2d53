import en from '@assets/i18n/en.json';
import uk from '@assets/i18n/uk.json';

import {getIntl} from './get_intl';

function getArgumentNamesById(catalogue) {
    // A branch such as `} other {after}` is text, not an argument.
    const getArgumentNames = (message) => new Set(message.match(/(?<=\{)(?<!\} other \{)[a-z]\w*(?=[,}])/g));
    return Object.fromEntries(Object.entries(catalogue).map(([id, message]) => [id, getArgumentNames(message)]));
}

describe('the Ukrainian catalogue', () => {
    it('should have every English message with the same arguments', () => {
        expect(getArgumentNamesById(uk)).toEqual(getArgumentNamesById(en));
    });

    it.each([[21, '21 документ'], [3, '3 документи'], [11, '11 документів']])(
        'should inflect a count of %i',
        (documentCount, expectedText) => {
            expect(getIntl('uk').formatMessage({id: 'documents.count'}, {documentCount})).toBe(expectedText);
        },
    );
});
