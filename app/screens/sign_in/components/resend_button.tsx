import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';

import {Button} from '@components/button';
import {defineMessages} from '@i18n/define_messages';

type Props = {
    onResend: () => void;
};

const RESEND_DELAY_SECONDS = 30;

const messages = defineMessages({
    resend: {id: 'sign_in_code.resend', defaultMessage: 'Send a new code'},
    countdown: {id: 'sign_in_code.resend_countdown', defaultMessage: 'New code in {remainingSeconds} s'},
});

export function ResendButton({onResend}: Props) {
    const intl = useIntl();
    const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
    const isWaiting = remainingSeconds > 0;

    useEffect(() => {
        const timer = isWaiting ? setInterval(() => setRemainingSeconds((seconds) => seconds - 1), 1000) : undefined;
        return () => clearInterval(timer);
    }, [isWaiting]);

    return (
        <Button
            label={intl.formatMessage(isWaiting ? messages.countdown : messages.resend, {remainingSeconds})}
            variant='tinted'
            isDisabled={isWaiting}
            onPress={() => {
                setRemainingSeconds(RESEND_DELAY_SECONDS);
                onResend();
            }}
        />
    );
}
