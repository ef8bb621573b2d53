import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {ConfirmSheet} from '@components/sheet/confirm_sheet';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';

import {ToolButton} from '../tool_button';

import type {ScanPage} from '@typings/outbox';

type Props = {
    page: ScanPage;
    onChange: (page: ScanPage) => void;
    onRetake: () => void;
    onDelete: () => void;
};

const messages = defineMessages({
    retake: {id: 'scan.review.retake', defaultMessage: 'Retake'},
    rotate: {id: 'scan.review.rotate', defaultMessage: 'Rotate'},
    removeCrop: {id: 'scan.review.remove_crop', defaultMessage: 'No crop'},
    restoreCrop: {id: 'scan.review.restore_crop', defaultMessage: 'Auto crop'},
    deleteTitle: {id: 'scan.review.delete.title', defaultMessage: 'Delete this page?'},
    deleteDescription: {id: 'scan.review.delete.description', defaultMessage: 'To get it back, you will need to capture it again.'},
});

const styles = StyleSheet.create({
    toolbar: {flexDirection: 'row'},
});

export function PageToolbar({page, onChange, onRetake, onDelete}: Props) {
    const intl = useIntl();
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

    function confirmDelete() {
        setIsConfirmingDelete(false);
        onDelete();
    }

    return (
        <View style={styles.toolbar}>
            <ToolButton
                icon='camera-outline'
                label={intl.formatMessage(messages.retake)}
                onPress={onRetake}
                testID='scan.review.retake.button'
            />
            <ToolButton
                icon='rotate'
                label={intl.formatMessage(messages.rotate)}
                onPress={() => onChange({...page, quarterTurnCount: (page.quarterTurnCount + 1) % 4})}
                testID='scan.review.rotate.button'
            />
            <ToolButton
                icon={page.corners ? 'arrow-expand-all' : 'crop'}
                label={intl.formatMessage(page.corners ? messages.removeCrop : messages.restoreCrop)}
                isDisabled={!page.corners && !page.detectedCorners}
                onPress={() => onChange({...page, corners: page.corners ? null : page.detectedCorners})}
                testID='scan.review.crop.button'
            />
            <ToolButton
                icon='trash-can-outline'
                label={intl.formatMessage(commonMessages.delete)}
                color='error'
                onPress={() => setIsConfirmingDelete(true)}
                testID='scan.review.delete.button'
            />
            {isConfirmingDelete && (
                <ConfirmSheet
                    title={intl.formatMessage(messages.deleteTitle)}
                    description={intl.formatMessage(messages.deleteDescription)}
                    confirmLabel={intl.formatMessage(commonMessages.delete)}
                    isDestructive={true}
                    onConfirm={confirmDelete}
                    onCancel={() => setIsConfirmingDelete(false)}
                />
            )}
        </View>
    );
}
