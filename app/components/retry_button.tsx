import {useIntl} from 'react-intl';

import {commonMessages} from '@i18n/common_messages';

import {Button} from './button';

type Props = {
    onPress: () => void;
};

export function RetryButton({onPress}: Props) {
    const intl = useIntl();
    return (
        <Button
            label={intl.formatMessage(commonMessages.retry)}
            icon='refresh'
            variant='tinted'
            onPress={onPress}
        />
    );
}
