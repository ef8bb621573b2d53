import {useIntl} from 'react-intl';

import {Notice} from '../notice';

/** Shown beside the submit button of a long form, where the invalid field can be scrolled out of view. */
export function InvalidFieldsNotice() {
    const intl = useIntl();
    return (
        <Notice
            tone='error'
            text={intl.formatMessage({id: 'form.invalid_fields', defaultMessage: 'Correct the marked fields.'})}
        />
    );
}
