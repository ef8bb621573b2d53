import {useState} from 'react';
import {useIntl} from 'react-intl';

import {startSignIn, verifySignIn} from '@actions/remote/session';
import {Button} from '@components/button';
import {ErrorNotice} from '@components/error_notice';
import {TextField} from '@components/form/text_field';
import {SignInLayout} from '@components/sign_in_layout';
import {SIGN_IN_CODE_LENGTH} from '@contract/limits';
import {useAppDispatch} from '@hooks/store';
import {useSubmit} from '@hooks/use_submit';
import {defineMessages} from '@i18n/define_messages';

import {ResendButton} from './components/resend_button';

import type {RootScreenProps} from '@typings/navigation';
import type {AppError} from '@typings/result';

const messages = defineMessages({
    title: {id: 'sign_in_code.title', defaultMessage: 'Check your email'},
    description: {id: 'sign_in_code.description', defaultMessage: 'If {email} has an account, a six-digit code is on its way. It is valid for 10 minutes.'},
    code: {id: 'sign_in_code.code', defaultMessage: 'Code'},
    submit: {id: 'sign_in_code.submit', defaultMessage: 'Sign in'},
    changeAccount: {id: 'sign_in_code.change_account', defaultMessage: 'Use another email'},
});

export function SignInCodeScreen({navigation, route: {params: account}}: RootScreenProps<'SignInCode'>) {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const [code, setCode] = useState('');
    const [error, setError] = useState<AppError>();

    const [submitCode, isSubmitting] = useSubmit(async (completeCode: string) => {
        const result = await dispatch(verifySignIn({...account, code: completeCode}));
        setError(result.error);
    });

    function changeCode(text: string) {
        const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
        setCode(digits);
        if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) {
            submitCode(digits);
        }
    }

    async function resendCode() {
        setCode('');
        const result = await dispatch(startSignIn(account));
        setError(result.error);
    }

    return (
        <SignInLayout
            title={intl.formatMessage(messages.title)}
            description={intl.formatMessage(messages.description, {email: account.email})}
        >
            <TextField
                label={intl.formatMessage(messages.code)}
                value={code}
                autoFocus={true}
                inputMode='numeric'
                autoComplete='one-time-code'
                onChangeText={changeCode}
                testID='sign_in_code.code.input'
            />
            <ErrorNotice error={error}/>
            <Button
                label={intl.formatMessage(messages.submit)}
                isDisabled={code.length < SIGN_IN_CODE_LENGTH}
                isLoading={isSubmitting}
                onPress={() => submitCode(code)}
            />
            <ResendButton onResend={resendCode}/>
            <Button
                label={intl.formatMessage(messages.changeAccount)}
                variant='link'
                onPress={navigation.goBack}
            />
        </SignInLayout>
    );
}
