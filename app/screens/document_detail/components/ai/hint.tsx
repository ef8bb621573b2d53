import {useIntl, type MessageDescriptor} from 'react-intl';

import {SecondaryText} from '@components/secondary_text';

type Props = {
    message: MessageDescriptor;
};

export function Hint({message}: Props) {
    const intl = useIntl();
    return (
        <SecondaryText>{intl.formatMessage(message)}</SecondaryText>
    );
}
