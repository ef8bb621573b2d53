import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {AppText} from '@components/app_text';
import {GUTTER} from '@constants/theme';
import {useServices} from '@context/services';
import {MAX_SCAN_PAGE_COUNT} from '@contract/limits';
import {useAppSelector} from '@hooks/store';
import {useLayoutSize} from '@hooks/use_layout_size';
import {defineMessages} from '@i18n/define_messages';
import {selectIsAppLocked} from '@selectors/app_lock';
import {selectIsForeground} from '@selectors/device';
import {fitRectangle} from '@utils/geometry';

import {usePageCapture} from '../../use_page_capture';
import {OutlineOverlay} from '../outline_overlay';

import {CameraControls} from './camera_controls';
import {CameraTopBar} from './camera_top_bar';

import type {ScanPage} from '@typings/outbox';

type Props = {
    pages: ScanPage[];

    /** The page that the next capture replaces. */
    retakenPageIndex: number | undefined;
    isPaused: boolean;
    onCapture: (page: ScanPage) => void;
    onChooseFile: () => void;
    onReview: (pageIndex: number) => void;
    onClose: () => void;
};

const FRAME_INTERVAL_MS = 100;

const hintMessages = defineMessages({
    searching: {id: 'scan.hint.searching', defaultMessage: 'Fit the whole page in the frame.'},
    manual: {id: 'scan.hint.manual', defaultMessage: 'Page found. Tap the shutter.'},
    waiting: {id: 'scan.hint.waiting', defaultMessage: 'Hold still…'},
    captured: {id: 'scan.hint.captured', defaultMessage: 'Looks like a page you already have. Show the next one or tap the shutter.'},
    full: {id: 'scan.hint.full', defaultMessage: 'This scan has reached {maxPageCount} pages.'},
});

const styles = StyleSheet.create({
    screen: {flex: 1, backgroundColor: 'black'},
    preview: {flex: 1},
    flash: {...StyleSheet.absoluteFill, backgroundColor: '#ffffff40', pointerEvents: 'none'},
    hint: {minHeight: 48, paddingTop: 8, paddingHorizontal: GUTTER, textAlign: 'center'},
});

export function CameraStep({pages, retakenPageIndex, isPaused, onCapture, onChooseFile, onReview, onClose}: Props) {
    const intl = useIntl();
    const {Preview} = useServices().camera;
    const isForeground = useAppSelector(selectIsForeground);
    const isAppLocked = useAppSelector(selectIsAppLocked);
    const isActive = useIsFocused() && isForeground && !isAppLocked && !isPaused;
    const [isTorchOn, setIsTorchOn] = useState(false);
    const [previewSize, measurePreview] = useLayoutSize();
    const keptPages = useMemo(() => pages.filter((_, index) => index !== retakenPageIndex), [pages, retakenPageIndex]);
    const capture = usePageCapture({capturedPages: keptPages, isActive, onCapture});
    const {trackedPage, status} = capture;

    return (
        <SafeAreaView
            style={styles.screen}
            testID='scan.camera.screen'
        >
            <StatusBar style='light'/>
            <CameraTopBar
                isTorchOn={isTorchOn}
                onChangeTorch={setIsTorchOn}
                onClose={onClose}
            />
            <View
                style={styles.preview}
                onLayout={measurePreview}
            >
                <Preview
                    {...capture.previewProps}
                    isActive={isActive}
                    isTorchOn={isTorchOn}
                    frameIntervalMs={FRAME_INTERVAL_MS}
                />
                {trackedPage && previewSize && (
                    <OutlineOverlay
                        corners={trackedPage.corners}
                        bounds={fitRectangle(trackedPage.imageSize, previewSize)}
                        testID='scan.outline'
                    />
                )}
                {capture.isCapturing && <View style={styles.flash}/>}
            </View>
            <AppText
                aria-live='polite'
                size='small'
                color='lightLabel'
                style={styles.hint}
                testID='scan.hint'
            >
                {intl.formatMessage(hintMessages[status], {maxPageCount: MAX_SCAN_PAGE_COUNT})}
            </AppText>
            <CameraControls
                pages={pages}
                retakenPageIndex={retakenPageIndex}
                isCapturing={capture.isCapturing}
                onCapture={capture.capturePage}
                onChooseFile={onChooseFile}
                onReview={onReview}
            />
        </SafeAreaView>
    );
}
