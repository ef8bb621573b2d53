import {useIntl} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';

import {AppText} from '@components/app_text';
import {BottomBar} from '@components/bottom_bar';
import {Button} from '@components/button';
import {GUTTER} from '@constants/theme';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';

import {PagePhoto} from '../page_photo';
import {ToolButton} from '../tool_button';

import type {ScanPage} from '@typings/outbox';

type Props = {
    pages: ScanPage[];
    retakenPageIndex: number | undefined;
    isCapturing: boolean;
    onCapture: () => void;
    onChooseFile: () => void;
    onReview: (pageIndex: number) => void;
};

const messages = defineMessages({
    shutter: {id: 'scan.shutter', defaultMessage: 'Capture page'},
    pageCount: {id: 'scan.page_count', defaultMessage: '{pageCount, plural, one {# page} other {# pages}}'},
    retaking: {id: 'scan.retaking', defaultMessage: 'Retaking page {pageNumber}'},
});

const styles = StyleSheet.create({
    controls: {flexDirection: 'row', alignItems: 'center', gap: GUTTER, padding: GUTTER, paddingTop: 4},
    side: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
    thumbnail: {flex: 1, alignItems: 'center', gap: 4},
    caption: {textAlign: 'center'},
    shutter: {width: 72, height: 72, borderRadius: 36, borderWidth: 6, borderColor: 'grey', backgroundColor: 'white'},
    dimmed: {opacity: 0.5},
});

export function CameraControls({pages, retakenPageIndex, isCapturing, onCapture, onChooseFile, onReview}: Props) {
    const intl = useIntl();
    const isRetaking = retakenPageIndex !== undefined;
    const thumbnailIndex = retakenPageIndex ?? pages.length - 1;
    const thumbnailPage = pages[thumbnailIndex];
    const captionValues = {pageCount: pages.length, pageNumber: thumbnailIndex + 1};

    return (
        <BottomBar style={styles.controls}>
            <View style={styles.side}>
                {thumbnailPage ? (
                    <Pressable
                        role='button'
                        disabled={isCapturing}
                        onPress={() => onReview(thumbnailIndex)}
                        style={({pressed}) => [styles.thumbnail, pressed && styles.dimmed]}
                    >
                        <PagePhoto
                            page={thumbnailPage}
                            width={48}
                            height={48}
                        />
                        <AppText
                            aria-live='polite'
                            size='caption'
                            color='lightLabel'
                            style={styles.caption}
                            testID='scan.page_count'
                        >
                            {intl.formatMessage(isRetaking ? messages.retaking : messages.pageCount, captionValues)}
                        </AppText>
                    </Pressable>
                ) : (
                    <ToolButton
                        icon='paperclip'
                        label={intl.formatMessage(commonMessages.chooseFile)}
                        color='lightLabel'
                        isDisabled={isCapturing}
                        onPress={onChooseFile}
                        testID='scan.choose_file.button'
                    />
                )}
            </View>
            <Pressable
                role='button'
                aria-label={intl.formatMessage(messages.shutter)}
                disabled={isCapturing}
                onPress={() => onCapture()}
                style={({pressed}) => [styles.shutter, (pressed || isCapturing) && styles.dimmed]}
                testID='scan.shutter.button'
            />
            <View style={styles.side}>
                {pages.length > 0 && !isRetaking && (
                    <Button
                        label={intl.formatMessage(commonMessages.next)}
                        isDisabled={isCapturing}
                        onPress={() => onReview(0)}
                        testID='scan.next.button'
                    />
                )}
            </View>
        </BottomBar>
    );
}
