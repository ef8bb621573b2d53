import {useIntl} from 'react-intl';

import {LabelledValue} from '@components/labelled_value';
import {Section} from '@components/section';
import {defineMessages} from '@i18n/define_messages';
import {formatFieldValue} from '@utils/format';

import type {DocumentDetail} from '@typings/api';

type Props = {
    document: DocumentDetail;
};

const messages = defineMessages({
    title: {id: 'document_detail.details', defaultMessage: 'Details'},
    type: {id: 'document_detail.type', defaultMessage: 'Type'},
    folder: {id: 'document_detail.folder', defaultMessage: 'Folder'},
    owner: {id: 'document_detail.owner', defaultMessage: 'Added by'},
});

export function MetadataSection({document}: Props) {
    const intl = useIntl();
    return (
        <Section
            title={intl.formatMessage(messages.title)}
            testID='document_detail.metadata'
        >
            <LabelledValue
                label={intl.formatMessage(messages.type)}
                value={document.typeName}
            />
            {document.fields.map(({key, label, dataType}) => {
                const value = document.metadata[key];
                return (
                    <LabelledValue
                        key={key}
                        label={label}
                        value={value === undefined ? '—' : formatFieldValue(intl, dataType, value)}
                    />
                );
            })}
            <LabelledValue
                label={intl.formatMessage(messages.folder)}
                value={document.folderName}
            />
            <LabelledValue
                label={intl.formatMessage(messages.owner)}
                value={document.ownerName}
            />
        </Section>
    );
}
