import {useState} from 'react';
import {useIntl} from 'react-intl';

import {completeSso, startSignIn} from '@actions/remote/session';
import {Button} from '@components/button';
import {EmptyState} from '@components/empty_state';
import {RetryButton} from '@components/retry_button';
import {Screen} from '@components/screen';
import {Spinner} from '@components/spinner';
import {useAppDispatch} from '@hooks/store';
import {useSubmit} from '@hooks/use_submit';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';
import {formatError} from '@i18n/error_messages';

import {ProviderPage} from './components/provider_page';

import type {RootScreenProps} from '@typings/navigation';
import type {AppError} from '@typings/result';

const messages = defineMessages({
    title: {id: 'sign_in_sso.title', defaultMessage: 'Single sign-on'},
    failure: {id: 'sign_in_sso.failure', defaultMessage: 'Could not sign in'},
});

export function SignInSsoScreen({navigation, route}: RootScreenProps<'SignInSso'>) {
    const {account, url, codeVerifier} = route.params;
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const [error, setError] = useState<AppError>();

    const [submitResult, isVerifying] = useSubmit(async (returnUrl: string) => {
        const result = await dispatch(completeSso(account.host, returnUrl, codeVerifier));
        setError(result.error);
    });

    // A login URL expires, so a retry asks for a new one.
    const [restartSignIn, isRestarting] = useSubmit(async () => {
        const result = await dispatch(startSignIn(account));
        if (result.error) {
            setError(result.error);
        } else if (result.data.method === 'sso') {
            navigation.setParams(result.data.request);
            setError(undefined);
        } else {
            navigation.replace('SignInCode', account);
        }
    });

    function renderContent() {
        if (isVerifying || isRestarting) {
            return <Spinner/>;
        }
        if (error) {
            return (
                <EmptyState
                    icon='shield-alert-outline'
                    title={intl.formatMessage(messages.failure)}
                    description={formatError(intl, error)}
                >
                    <RetryButton onPress={restartSignIn}/>
                    <Button
                        label={intl.formatMessage(commonMessages.cancel)}
                        variant='link'
                        onPress={navigation.goBack}
                    />
                </EmptyState>
            );
        }
        return (
            <ProviderPage
                url={url}
                onReturn={submitResult}
                onError={() => setError({code: 'sso_provider_unavailable'})}
            />
        );
    }

    return (
        <Screen
            title={intl.formatMessage(messages.title)}
            onBack={navigation.goBack}
            testID='sign_in_sso.screen'
        >
            {renderContent()}
        </Screen>
    );
}
