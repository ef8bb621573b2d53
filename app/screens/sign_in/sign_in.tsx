import {useState} from 'react';
import {useIntl} from 'react-intl';

import {startSignIn} from '@actions/remote/session';
import {Button} from '@components/button';
import {ErrorNotice} from '@components/error_notice';
import {TextField} from '@components/form/text_field';
import {SignInLayout} from '@components/sign_in_layout';
import {isValidEmail, isValidHost, normalizeEmail, normalizeHost} from '@contract/sign-in-input';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {useSubmit} from '@hooks/use_submit';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';

import type {RootScreenProps} from '@typings/navigation';
import type {AppError} from '@typings/result';

const messages = defineMessages({
    title: {id: 'sign_in.title', defaultMessage: 'Sign in to Paraph'},
    description: {id: 'sign_in.description', defaultMessage: 'Use the address and the account that your organisation gave you.'},
    host: {id: 'sign_in.host', defaultMessage: 'Environment address'},
    invalidHost: {id: 'sign_in.invalid_host', defaultMessage: 'Enter an address, such as docs.example.com.'},
    email: {id: 'sign_in.email', defaultMessage: 'Work email'},
    invalidEmail: {id: 'sign_in.invalid_email', defaultMessage: 'Enter an email, such as name@example.com.'},
    submit: {id: 'sign_in.submit', defaultMessage: 'Continue'},
});

export function SignInScreen({navigation}: RootScreenProps<'SignIn'>) {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const {lastAccount, endCause} = useAppSelector((state) => state.session);
    const [hostText, setHostText] = useState(lastAccount?.host ?? '');
    const [emailText, setEmailText] = useState(lastAccount?.email ?? '');
    const [isValidated, setIsValidated] = useState(false);
    const [error, setError] = useState<AppError>();

    const account = {host: normalizeHost(hostText), email: normalizeEmail(emailText)};
    const hostError = isValidHost(account.host) ? undefined : intl.formatMessage(messages.invalidHost);
    const emailError = isValidEmail(account.email) ? undefined : intl.formatMessage(messages.invalidEmail);

    const [submitAccount, isSubmitting] = useSubmit(async () => {
        setIsValidated(true);
        if (hostError || emailError) {
            return;
        }
        const result = await dispatch(startSignIn(account));
        setError(result.error);
        if (result.data?.method === 'sso') {
            navigation.navigate('SignInSso', {account, ...result.data.request});
        } else if (result.data) {
            navigation.navigate('SignInCode', account);
        }
    });

    return (
        <SignInLayout
            title={intl.formatMessage(messages.title)}
            description={intl.formatMessage(messages.description)}
        >
            <TextField
                label={intl.formatMessage(messages.host)}
                value={hostText}
                error={isValidated ? hostError : undefined}
                placeholder='docs.example.com'
                inputMode='url'
                autoCapitalize='none'
                autoCorrect={false}
                onChangeText={setHostText}
                testID='sign_in.host.input'
            />
            <TextField
                label={intl.formatMessage(messages.email)}
                value={emailText}
                error={isValidated ? emailError : undefined}
                inputMode='email'
                autoComplete='email'
                autoCapitalize='none'
                autoCorrect={false}
                returnKeyType='go'
                onChangeText={setEmailText}
                onSubmitEditing={submitAccount}
                testID='sign_in.email.input'
            />
            <ErrorNotice error={isValidated ? error : endCause}/>
            <Button
                label={intl.formatMessage(error ? commonMessages.retry : messages.submit)}
                isLoading={isSubmitting}
                onPress={submitAccount}
                testID='sign_in.submit.button'
            />
        </SignInLayout>
    );
}
