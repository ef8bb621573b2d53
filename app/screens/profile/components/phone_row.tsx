import {useState} from 'react';
import {useIntl} from 'react-intl';

import {updateProfile} from '@actions/remote/profile';
import {Button} from '@components/button';
import {ErrorNotice} from '@components/error_notice';
import {TextField} from '@components/form/text_field';
import {FormSheet} from '@components/sheet/form_sheet';
import {isPhoneNumber, MAX_PHONE_NUMBER_LENGTH} from '@contract/phone-number';
import {useAppDispatch} from '@hooks/store';
import {useSubmit} from '@hooks/use_submit';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';

import {SettingsRow} from './settings_row';

import type {AppError} from '@typings/result';

type Props = {
    phone: string | null;
};

const messages = defineMessages({
    phone: {id: 'profile.phone', defaultMessage: 'Phone'},
    invalid: {id: 'profile.phone.invalid', defaultMessage: 'Enter a number such as +380 44 123 45 67.'},
});

function PhoneSheet({phone, onClose}: Props & {onClose: () => void}) {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const [text, setText] = useState(phone ?? '');
    const [isValidated, setIsValidated] = useState(false);
    const [error, setError] = useState<AppError>();
    const newPhone = text.trim() || null;
    const isInvalid = newPhone !== null && !isPhoneNumber(newPhone);

    const [savePhone, isSaving] = useSubmit(async () => {
        setIsValidated(true);
        if (isInvalid) {
            return;
        }
        const result = await dispatch(updateProfile({phone: newPhone}, {phone}));
        setError(result.error);
        if (result.data) {
            onClose();
        }
    });

    return (
        <FormSheet
            title={intl.formatMessage(messages.phone)}
            hasChanges={newPhone !== phone}
            onClose={onClose}
        >
            <TextField
                label={intl.formatMessage(messages.phone)}
                value={text}
                error={isValidated && isInvalid ? intl.formatMessage(messages.invalid) : undefined}
                inputMode='tel'
                autoComplete='tel'
                maxLength={MAX_PHONE_NUMBER_LENGTH}
                onChangeText={setText}
                testID='profile.phone.input'
            />
            <ErrorNotice error={error}/>
            <Button
                label={intl.formatMessage(commonMessages.save)}
                isLoading={isSaving}
                onPress={savePhone}
                testID='profile.phone.save.button'
            />
        </FormSheet>
    );
}

export function PhoneRow({phone}: Props) {
    const intl = useIntl();
    const [isEditing, setIsEditing] = useState(false);

    return (
        <>
            <SettingsRow
                icon='phone-outline'
                label={intl.formatMessage(messages.phone)}
                value={phone ?? intl.formatMessage(commonMessages.notSet)}
                onPress={() => setIsEditing(true)}
                testID='profile.phone.row'
            />
            {isEditing && (
                <PhoneSheet
                    phone={phone}
                    onClose={() => setIsEditing(false)}
                />
            )}
        </>
    );
}
