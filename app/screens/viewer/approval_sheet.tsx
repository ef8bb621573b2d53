import {useIntl} from 'react-intl';

import {DownloadButton} from '@components/download_button';
import {Screen} from '@components/screen';
import {useApprovalSheet} from '@hooks/use_approval_sheet';
import {fileMessages} from '@i18n/file_messages';

import {PagePreview} from './components/page_preview';

import type {RootScreenProps} from '@typings/navigation';

export function ApprovalSheetScreen({navigation, route}: RootScreenProps<'ApprovalSheet'>) {
    const {documentId, displayId, version} = route.params;
    const intl = useIntl();
    const sheet = useApprovalSheet({id: documentId, displayId, version});

    return (
        <Screen
            title={intl.formatMessage(fileMessages.approvalSheet)}
            onBack={navigation.goBack}
            actions={<DownloadButton file={sheet}/>}
            testID='approval_sheet.screen'
        >
            <PagePreview
                resource={sheet.resource}
                kind='pdf'
                initialPageNumber={1}
            />
        </Screen>
    );
}
