import {useState} from 'react';
import {useIntl} from 'react-intl';

import {IconButton} from '@components/icon_button';
import {SelectSheet} from '@components/sheet/select_sheet';
import {defineMessages} from '@i18n/define_messages';

import type {DocumentSort} from '@typings/api';

type Props = {
    sort: DocumentSort;
    onChange: (sort: DocumentSort) => void;
};

const SORTS: DocumentSort[] = ['updated', 'title', 'due'];

const messages = defineMessages({
    heading: {id: 'documents.sort', defaultMessage: 'Sort by'},
    updated: {id: 'documents.sort.updated', defaultMessage: 'Last updated'},
    title: {id: 'documents.sort.title', defaultMessage: 'Title'},
    due: {id: 'documents.sort.due', defaultMessage: 'Due date'},
});

export function SortButton({sort, onChange}: Props) {
    const intl = useIntl();
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <IconButton
                icon='sort-ascending'
                label={intl.formatMessage(messages.heading)}
                onPress={() => setIsOpen(true)}
                testID='documents.sort.button'
            />
            {isOpen && (
                <SelectSheet
                    title={intl.formatMessage(messages.heading)}
                    options={SORTS.map((value) => ({value, label: intl.formatMessage(messages[value])}))}
                    value={sort}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
