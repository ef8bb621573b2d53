import {useIntl} from 'react-intl';

import {Button} from '@components/button';
import {ErrorNotice} from '@components/error_notice';
import {FileRow} from '@components/file_row';
import {QueryView} from '@components/query_view';
import {Screen} from '@components/screen';

import {DocumentForm, type DocumentFormValues} from './document_form';
import {PageStrip} from './page_strip';

import type {useDocumentTypes} from '@hooks/use_document_types';
import type {DocumentType} from '@typings/api';
import type {NewDocumentContent, NewDocumentPayload} from '@typings/outbox';
import type {AppError} from '@typings/result';

type Props = {
    content: NewDocumentContent;
    typesQuery: ReturnType<typeof useDocumentTypes>;
    values: DocumentFormValues;

    /** Why the outbox item that this form corrects has failed. */
    sendError: AppError | undefined;
    onChange: (values: DocumentFormValues) => void;
    onReview: (pageIndex: number) => void;
    onChooseFile: () => void;
    onSubmit: (payload: NewDocumentPayload, documentType: DocumentType) => Promise<void>;
    onBack: () => void;
};

export function FormStep({content, typesQuery, sendError, onReview, onChooseFile, onBack, ...formProps}: Props) {
    const intl = useIntl();
    const replaceButton = (
        <Button
            label={intl.formatMessage({id: 'scan.form.replace_file', defaultMessage: 'Change'})}
            variant='link'
            isCompact={true}
            onPress={onChooseFile}
        />
    );

    return (
        <Screen
            title={intl.formatMessage({id: 'scan.form.heading', defaultMessage: 'New document'})}
            onBack={onBack}
            testID='scan.form.screen'
        >
            <QueryView query={typesQuery}>
                {(documentTypes) => (
                    <DocumentForm
                        {...formProps}
                        documentTypes={documentTypes}
                        isInitiallyValidated={sendError !== undefined}
                    >
                        <ErrorNotice error={sendError}/>
                        {content.kind === 'scan' ? (
                            <PageStrip
                                pages={content.files}
                                thumbnailHeight={128}
                                onSelect={onReview}
                            />
                        ) : (
                            <FileRow
                                fileName={content.files[0].name}
                                byteCount={content.files[0].byteCount}
                                trailing={replaceButton}
                            />
                        )}
                    </DocumentForm>
                )}
            </QueryView>
        </Screen>
    );
}
