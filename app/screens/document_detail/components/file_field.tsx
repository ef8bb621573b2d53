import {useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {pickOutboxFile} from '@actions/local/pick_file';
import {AppText} from '@components/app_text';
import {Button} from '@components/button';
import {ErrorNotice} from '@components/error_notice';
import {Icon} from '@components/icon';
import {IconButton} from '@components/icon_button';
import {createStylesHook} from '@context/theme';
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

const useStyles = createStylesHook((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        padding: 1,
        paddingLeft: 12,
        borderWidth: 1,
        borderRadius: 4,
        borderColor: theme.border,
    },
    name: {flex: 1},
}));

export function FileField({label, file, onChange}: Props) {
    const intl = useIntl();
    const styles = useStyles();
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
        <View style={styles.row}>
            <Icon name='paperclip'/>
            <AppText
                numberOfLines={2}
                style={styles.name}
            >
                {file.name}
            </AppText>
            <IconButton
                icon='close'
                label={intl.formatMessage({id: 'file_field.remove', defaultMessage: 'Remove the file'})}
                onPress={() => onChange(undefined)}
            />
        </View>
    );
}
