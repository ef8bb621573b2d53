import {StatusBar} from 'expo-status-bar';
import {useRef} from 'react';
import {useIntl} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {saveScanPage} from '@actions/local/scan';
import {AppText} from '@components/app_text';
import {Button} from '@components/button';
import {IconButton} from '@components/icon_button';
import {GUTTER} from '@constants/theme';
import {useServices} from '@context/services';
import {useSnackBar} from '@context/snack_bar';
import {MAX_SCAN_PAGE_COUNT} from '@contract/limits';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {useSubmit} from '@hooks/use_submit';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';
import {formatError} from '@i18n/error_messages';
import {selectIsForeground} from '@selectors/device';
import {logError} from '@utils/logger';

import type {OutboxFile} from '@typings/outbox';
import type {CameraHandle} from '@typings/platform/camera';
import type {AppError} from '@typings/result';

type Props = {
    pageCount: number;
    onCapture: (page: OutboxFile) => void;
    onDone: () => void;
    onClose: () => void;
};

const messages = defineMessages({
    shutter: {id: 'scan.shutter', defaultMessage: 'Capture page'},
    pageCount: {id: 'scan.page_count', defaultMessage: '{pageCount, plural, one {# page} other {# pages}}'},
    next: {id: 'scan.next', defaultMessage: 'Next'},
});

const styles = StyleSheet.create({
    screen: {flex: 1, backgroundColor: 'black'},
    topBar: {padding: 8},
    preview: {flex: 1},
    controls: {flexDirection: 'row', alignItems: 'center', gap: GUTTER, padding: GUTTER},
    side: {flex: 1},
    shutter: {width: 72, height: 72, borderRadius: 36, borderWidth: 6, borderColor: 'grey', backgroundColor: 'white'},
    dimmed: {opacity: 0.5},
});

export function CameraStep({pageCount, onCapture, onDone, onClose}: Props) {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const showSnackBar = useSnackBar();
    const {Preview} = useServices().camera;
    const isForeground = useAppSelector(selectIsForeground);
    const camera = useRef<CameraHandle>(null);

    const showError = (error: AppError) => showSnackBar({tone: 'error', text: formatError(intl, error)});

    function reportCameraError(cause: unknown) {
        logError('the camera failed', cause);
        showError({code: 'camera_failed'});
    }

    const [capturePage, isCapturing] = useSubmit(async () => {
        if (pageCount >= MAX_SCAN_PAGE_COUNT) {
            showError({code: 'too_many_pages'});
            return;
        }
        const photoUri = await camera.current?.capturePhoto().catch(reportCameraError);
        if (!photoUri) {
            return;
        }
        const {data: page, error} = await dispatch(saveScanPage(photoUri));
        if (error) {
            showError(error);
        } else {
            onCapture(page);
        }
    });

    return (
        <SafeAreaView style={styles.screen}>
            <StatusBar style='light'/>
            <View style={styles.topBar}>
                <IconButton
                    icon='close'
                    color='lightLabel'
                    label={intl.formatMessage(commonMessages.close)}
                    onPress={onClose}
                />
            </View>
            <View style={styles.preview}>
                <Preview
                    ref={camera}
                    isActive={isForeground}
                    onError={reportCameraError}
                />
            </View>
            <View style={styles.controls}>
                <AppText
                    aria-live='polite'
                    color='lightLabel'
                    style={styles.side}
                    testID='scan.page_count'
                >
                    {intl.formatMessage(messages.pageCount, {pageCount})}
                </AppText>
                <Pressable
                    role='button'
                    aria-label={intl.formatMessage(messages.shutter)}
                    disabled={isCapturing}
                    onPress={() => capturePage()}
                    style={({pressed}) => [styles.shutter, (pressed || isCapturing) && styles.dimmed]}
                    testID='scan.shutter.button'
                />
                <View style={styles.side}>
                    {pageCount > 0 && (
                        <Button
                            label={intl.formatMessage(messages.next)}
                            onPress={onDone}
                            testID='scan.next.button'
                        />
                    )}
                </View>
            </View>
        </SafeAreaView>
    );
}
