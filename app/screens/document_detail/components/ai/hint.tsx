import {useIntl, type MessageDescriptor} from 'react-intl';

import {AppText} from '@components/app_text';

type Props = {
    message: MessageDescriptor;
};

export function Hint({message}: Props) {
    const intl = useIntl();
    return (
        <AppText
            size='small'
            color='secondaryText'
        >
            {intl.formatMessage(message)}
        </AppText>
    );
}
