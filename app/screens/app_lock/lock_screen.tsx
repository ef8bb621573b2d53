import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard} from 'react-native';

import {unlockApp} from '@actions/local/app_lock';
import {Button} from '@components/button';
import {ErrorNotice} from '@components/error_notice';
import {SignInLayout} from '@components/sign_in_layout';
import {SignOutControl} from '@components/sign_out_control';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {useSubmit} from '@hooks/use_submit';
import {defineMessages} from '@i18n/define_messages';
import {selectIsForeground} from '@selectors/device';

import {LockWindow} from './lock_window';

import type {AppError} from '@typings/result';

const messages = defineMessages({
    title: {id: 'app_lock.title', defaultMessage: 'Paraph is locked'},
    description: {id: 'app_lock.description', defaultMessage: 'Unlock it the way you unlock this phone.'},
    unlock: {id: 'app_lock.unlock', defaultMessage: 'Unlock'},
});

export function LockScreen() {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const isForeground = useAppSelector(selectIsForeground);
    const hasPrompted = useRef(false);
    const [error, setError] = useState<AppError>();
    const [requestUnlock] = useSubmit(async () => setError(await dispatch(unlockApp())));
    const showPrompt = useEffectEvent(requestUnlock);

    // The prompt itself takes the app out of the foreground, so a prompt on each return could never be cancelled.
    useEffect(() => {
        if (isForeground && !hasPrompted.current) {
            hasPrompted.current = true;
            Keyboard.dismiss();
            showPrompt();
        }
    }, [isForeground]);

    return (
        <LockWindow>
            <SignInLayout
                title={intl.formatMessage(messages.title)}
                description={intl.formatMessage(messages.description)}
            >
                <ErrorNotice error={error}/>
                <Button
                    label={intl.formatMessage(messages.unlock)}
                    onPress={requestUnlock}
                    testID='app_lock.unlock.button'
                />
                <SignOutControl renderButton={(buttonProps) => (
                    <Button
                        {...buttonProps}
                        variant='link'
                    />
                )}
                />
            </SignInLayout>
        </LockWindow>
    );
}
