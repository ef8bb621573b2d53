import {useIntl} from 'react-intl';

import {Button} from '@components/button';
import {EmptyState} from '@components/empty_state';
import {Screen} from '@components/screen';
import {useServices} from '@context/services';

type Props = {
    onBack: () => void;
};

export function PermissionExplanation({onBack}: Props) {
    const intl = useIntl();
    const {openSystemSettings} = useServices();

    return (
        <Screen
            title={intl.formatMessage({id: 'scan.title', defaultMessage: 'Scan'})}
            onBack={onBack}
            testID='scan.permission.screen'
        >
            <EmptyState
                icon='camera-outline'
                title={intl.formatMessage({id: 'scan.permission.title', defaultMessage: 'Camera access is off'})}
                description={intl.formatMessage({id: 'scan.permission.description', defaultMessage: 'Paraph needs the camera to scan paper documents. Allow it in the settings of your phone.'})}
            >
                <Button
                    label={intl.formatMessage({id: 'scan.permission.open_settings', defaultMessage: 'Open settings'})}
                    onPress={openSystemSettings}
                />
            </EmptyState>
        </Screen>
    );
}
