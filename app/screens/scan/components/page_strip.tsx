import {useEffect, useRef} from 'react';
import {useIntl} from 'react-intl';
import {Pressable, ScrollView} from 'react-native';

import {AppText} from '@components/app_text';
import {createStylesHook} from '@context/theme';
import {commonMessages} from '@i18n/common_messages';

import {PagePhoto} from './page_photo';

import type {ScanPage} from '@typings/outbox';

type Props = {
    pages: ScanPage[];
    thumbnailHeight: number;
    selectedIndex?: number;
    onSelect: (pageIndex: number) => void;
};

const GAP = 8;
const BORDER_WIDTH = 2;

const useStyles = createStylesHook((theme) => ({
    strip: {flexGrow: 0},
    content: {gap: GAP},
    thumbnail: {borderWidth: BORDER_WIDTH, borderRadius: 4, borderColor: theme.divider, backgroundColor: theme.panel},
    selected: {borderColor: theme.primary},
    pressed: {opacity: 0.72},
    number: {position: 'absolute', left: 0, bottom: 0, paddingHorizontal: 6, backgroundColor: theme.darkLabel},
    selectedNumber: {backgroundColor: theme.primary},
}));

export function PageStrip({pages, thumbnailHeight, selectedIndex, onSelect}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const scrollView = useRef<ScrollView>(null);
    const thumbnailWidth = thumbnailHeight * 3 / 4;

    // Keeps the selected page and its predecessor in view.
    const scrollOffset = Math.max(0, (selectedIndex ?? 0) - 1) * (thumbnailWidth + 2 * BORDER_WIDTH + GAP);
    useEffect(() => {
        scrollView.current?.scrollTo({x: scrollOffset});
    }, [scrollOffset]);

    return (
        <ScrollView
            ref={scrollView}
            horizontal={true}
            style={styles.strip}
            contentContainerStyle={styles.content}
            onContentSizeChange={() => scrollView.current?.scrollTo({x: scrollOffset, animated: false})}
        >
            {pages.map((page, index) => {
                const isSelected = index === selectedIndex;
                const thumbnailStyle = [styles.thumbnail, isSelected && styles.selected];
                return (
                    <Pressable
                        key={page.path}
                        role='button'
                        aria-label={intl.formatMessage(commonMessages.page, {pageNumber: index + 1})}
                        accessibilityState={{selected: isSelected}}
                        onPress={() => onSelect(index)}
                        style={({pressed}) => [thumbnailStyle, pressed && styles.pressed]}
                        testID='scan.page.thumbnail'
                    >
                        <PagePhoto
                            page={page}
                            width={thumbnailWidth}
                            height={thumbnailHeight}
                        />
                        <AppText
                            size='caption'
                            color='lightLabel'
                            isBold={isSelected}
                            style={[styles.number, isSelected && styles.selectedNumber]}
                        >
                            {intl.formatNumber(index + 1)}
                        </AppText>
                    </Pressable>
                );
            })}
        </ScrollView>
    );
}
