import {useState} from 'react';
import {useIntl} from 'react-intl';

import {pickOutboxFile} from '@actions/local/pick_file';
import {Button} from '@components/button';
import {ErrorNotice} from '@components/error_notice';
import {FileRow} from '@components/file_row';
import {IconButton} from '@components/icon_button';
import {useAppDispatch} from '@hooks/store';
import {useSubmit} from '@hooks/use_submit';

import type {NamedOutboxFile} from '@typings/outbox';
import type {AppError} from '@typings/result';

type Props = {
    label: string;
    file: NamedOutboxFile | undefined;

    /** Receives a file in durable storage, which the caller then owns. */
    onChange: (file: NamedOutboxFile | undefined) => void;
};

export function FileField({label, file, onChange}: Props) {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const [error, setError] = useState<AppError>();

    const [pickFile] = useSubmit(async () => {
        const result = await dispatch(pickOutboxFile());
        setError(result.error);
        if (result.data) {
            onChange(result.data);
        }
    });

    if (!file) {
        return (
            <>
                <Button
                    label={label}
                    icon='paperclip'
                    variant='tinted'
                    onPress={pickFile}
                    testID='file_field.pick.button'
                />
                <ErrorNotice error={error}/>
            </>
        );
    }
    return (
        <FileRow
            fileName={file.name}
            byteCount={file.byteCount}
            trailing={(
                <IconButton
                    icon='close'
                    label={intl.formatMessage({id: 'file_field.remove', defaultMessage: 'Remove the file'})}
                    onPress={() => onChange(undefined)}
                />
            )}
        />
    );
}
