import {useIntl} from 'react-intl';

import {Button} from '@components/button';
import {LabelledValue} from '@components/labelled_value';
import {Section} from '@components/section';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {commonMessages} from '@i18n/common_messages';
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
    const navigation = useAppNavigation();

    return (
        <Section
            title={intl.formatMessage(messages.title)}
            action={document.allowedActions.includes('edit') && (
                <Button
                    label={intl.formatMessage(commonMessages.edit)}
                    icon='pencil-outline'
                    variant='link'
                    isCompact={true}
                    onPress={() => navigation.navigate('EditDocument', {documentId: document.id})}
                    testID='document_detail.edit.button'
                />
            )}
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
