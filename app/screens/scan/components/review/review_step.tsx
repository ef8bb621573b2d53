import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {ButtonRow} from '@components/button_row';
import {Screen} from '@components/screen';
import {ScreenFooter} from '@components/screen_footer';
import {MAX_SCAN_PAGE_COUNT} from '@contract/limits';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';

import {PageStrip} from '../page_strip';
import {ToolButton} from '../tool_button';

import {CornerEditor} from './corner_editor';
import {PageToolbar} from './page_toolbar';

import type {ScanPage} from '@typings/outbox';

type Props = {
    pages: ScanPage[];
    pageIndex: number;
    onSelect: (pageIndex: number) => void;
    onChange: (pages: ScanPage[]) => void;
    onOpenCamera: (retakenPageIndex?: number) => void;
    onDone: () => void;
    onBack: () => void;
};

const messages = defineMessages({
    addPage: {id: 'scan.review.add_page', defaultMessage: 'Add page'},
    moveEarlier: {id: 'scan.review.move_earlier', defaultMessage: 'Move left'},
    moveLater: {id: 'scan.review.move_later', defaultMessage: 'Move right'},
});

const styles = StyleSheet.create({
    order: {flexDirection: 'row', alignItems: 'center', paddingTop: 8},
    strip: {flex: 2, flexDirection: 'row', justifyContent: 'center'},
});

export function ReviewStep({pages, pageIndex, onSelect, onChange, onOpenCamera, onDone, onBack}: Props) {
    const intl = useIntl();
    const page = pages[pageIndex];
    if (!page) {
        return null;
    }
    const otherPages = pages.filter((other) => other !== page);
    const values = {pageNumber: pageIndex + 1, pageCount: pages.length};

    function savePage(newPage: ScanPage, newIndex = pageIndex) {
        onChange([...otherPages.slice(0, newIndex), newPage, ...otherPages.slice(newIndex)]);
        onSelect(newIndex);
    }

    function deletePage() {
        onChange(otherPages);
        if (otherPages.length === 0) {
            onOpenCamera();
        } else {
            onSelect(Math.min(pageIndex, otherPages.length - 1));
        }
    }

    return (
        <Screen
            title={intl.formatMessage(commonMessages.pageOfCount, values)}
            onBack={onBack}
            testID='scan.review.screen'
        >
            <CornerEditor
                page={page}
                onChange={(corners) => savePage({...page, corners})}
            />
            {pages.length > 1 && (
                <View style={styles.order}>
                    <ToolButton
                        icon='arrow-left'
                        label={intl.formatMessage(messages.moveEarlier)}
                        isDisabled={pageIndex === 0}
                        onPress={() => savePage(page, pageIndex - 1)}
                        testID='scan.review.move_earlier.button'
                    />
                    <View style={styles.strip}>
                        <PageStrip
                            pages={pages}
                            thumbnailHeight={56}
                            selectedIndex={pageIndex}
                            onSelect={onSelect}
                        />
                    </View>
                    <ToolButton
                        icon='arrow-right'
                        label={intl.formatMessage(messages.moveLater)}
                        isDisabled={pageIndex === pages.length - 1}
                        onPress={() => savePage(page, pageIndex + 1)}
                        testID='scan.review.move_later.button'
                    />
                </View>
            )}
            <PageToolbar
                page={page}
                onChange={savePage}
                onRetake={() => onOpenCamera(pageIndex)}
                onDelete={deletePage}
            />
            <ScreenFooter>
                <ButtonRow buttons={[{
                    label: intl.formatMessage(messages.addPage),
                    variant: 'tinted',
                    isDisabled: pages.length >= MAX_SCAN_PAGE_COUNT,
                    onPress: onOpenCamera,
                    testID: 'scan.review.add.button',
                }, {
                    label: intl.formatMessage(commonMessages.next),
                    onPress: onDone,
                    testID: 'scan.review.next.button',
                }]}
                />
            </ScreenFooter>
        </Screen>
    );
}
