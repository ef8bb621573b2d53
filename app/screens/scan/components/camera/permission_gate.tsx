import {useEffect, type ReactNode} from 'react';
import {useIntl} from 'react-intl';

import {Button} from '@components/button';
import {EmptyState} from '@components/empty_state';
import {Screen} from '@components/screen';
import {useServices} from '@context/services';
import {commonMessages} from '@i18n/common_messages';

type Props = {
    hasPages: boolean;
    onChooseFile: () => void;
    onReview: () => void;
    onBack: () => void;
    children: ReactNode;
};

/** Requests camera permission, and shows an explanation in place of `children` until it is granted. */
export function PermissionGate({hasPages, onChooseFile, onReview, onBack, children}: Props) {
    const intl = useIntl();
    const {camera, openSystemSettings} = useServices();
    const {status, requestPermission} = camera.usePermission();

    useEffect(() => {
        if (status === 'undetermined') {
            requestPermission();
        }
    }, [status, requestPermission]);

    if (status === 'granted') {
        return children;
    }
    return (
        <Screen
            title={intl.formatMessage({id: 'scan.title', defaultMessage: 'Scan'})}
            onBack={onBack}
            testID='scan.permission.screen'
        >
            <EmptyState
                icon='camera-outline'
                title={intl.formatMessage({id: 'scan.permission.title', defaultMessage: 'Camera access is off'})}
                description={intl.formatMessage({id: 'scan.permission.description', defaultMessage: 'Paraph needs the camera to scan paper documents. Allow it in your phone’s settings.'})}
            >
                <Button
                    label={intl.formatMessage(commonMessages.openSettings)}
                    onPress={openSystemSettings}
                />
                {hasPages ? (
                    <Button
                        label={intl.formatMessage({id: 'scan.permission.review', defaultMessage: 'Back to your pages'})}
                        variant='tinted'
                        onPress={onReview}
                    />
                ) : (
                    <Button
                        label={intl.formatMessage(commonMessages.chooseFile)}
                        variant='tinted'
                        icon='paperclip'
                        onPress={onChooseFile}
                        testID='scan.choose_file.button'
                    />
                )}
            </EmptyState>
        </Screen>
    );
}
