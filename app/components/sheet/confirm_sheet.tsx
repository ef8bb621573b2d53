import {useIntl} from 'react-intl';

import {commonMessages} from '@i18n/common_messages';

import {AppText} from '../app_text';
import {Button} from '../button';

import {Sheet} from './sheet';

type Props = {
    title: string;
    description: string;
    confirmLabel: string;
    isDestructive?: boolean;
    isLoading?: boolean;
    onConfirm: () => void;
    onCancel: () => void;
};

export function ConfirmSheet({title, description, confirmLabel, isDestructive, isLoading, onConfirm, onCancel}: Props) {
    const intl = useIntl();
    return (
        <Sheet
            title={title}
            onClose={onCancel}
        >
            <AppText>{description}</AppText>
            <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'filled'}
                isLoading={isLoading}
                onPress={onConfirm}
                testID='confirm_sheet.confirm.button'
            />
            <Button
                label={intl.formatMessage(commonMessages.cancel)}
                variant='tinted'
                onPress={onCancel}
            />
        </Sheet>
    );
}
