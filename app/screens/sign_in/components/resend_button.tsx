import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import {Button} from '@components/button';
import {SecondaryText} from '@components/secondary_text';
import {defineMessages} from '@i18n/define_messages';

type Props = {
    onResend: () => void;
};

const RESEND_DELAY_SECONDS = 30;

const messages = defineMessages({
    resend: {id: 'sign_in_code.resend', defaultMessage: 'Send a new code'},
    countdown: {id: 'sign_in_code.resend_countdown', defaultMessage: 'New code in {remainingSeconds} s'},
});

// The countdown has the height of the button that replaces it.
const styles = StyleSheet.create({
    countdown: {paddingVertical: 14, textAlign: 'center'},
});

export function ResendButton({onResend}: Props) {
    const intl = useIntl();
    const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
    const isWaiting = remainingSeconds > 0;

    useEffect(() => {
        const timer = isWaiting ? setInterval(() => setRemainingSeconds((seconds) => seconds - 1), 1000) : undefined;
        return () => clearInterval(timer);
    }, [isWaiting]);

    if (isWaiting) {
        return (
            <SecondaryText style={styles.countdown}>
                {intl.formatMessage(messages.countdown, {remainingSeconds})}
            </SecondaryText>
        );
    }
    return (
        <Button
            label={intl.formatMessage(messages.resend)}
            variant='tinted'
            onPress={() => {
                setRemainingSeconds(RESEND_DELAY_SECONDS);
                onResend();
            }}
        />
    );
}
