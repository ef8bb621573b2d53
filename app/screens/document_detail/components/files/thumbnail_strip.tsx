import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, Pressable, StyleSheet, View} from 'react-native';

import {useGetCachedPathQuery} from '@client/rest/files';
import {AppText} from '@components/app_text';
import {Icon} from '@components/icon';
import {StoredImage} from '@components/stored_image';
import {GUTTER} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {useAppNavigation} from '@hooks/use_app_navigation';

import type {DocumentFile} from '@typings/api';

type Props = {
    documentId: string;
    file: DocumentFile;
};

const useStyles = createStylesHook((theme) => ({
    strip: {gap: 8, paddingHorizontal: GUTTER},
    thumbnail: {
        width: 104,
        height: 147,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderWidth: 1,
        borderRadius: 4,
        borderColor: theme.border,
        backgroundColor: theme.panel,
    },
    pressed: {opacity: 0.72},
    pageNumber: {
        position: 'absolute',
        right: 4,
        bottom: 4,
        paddingHorizontal: 6,
        paddingVertical: 1,
        borderRadius: 4,
        backgroundColor: theme.darkLabel,
    },
}));

function PageThumbnail(page: {documentId: string; fileId: string; pageNumber: number}) {
    const intl = useIntl();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const {currentData: path} = useGetCachedPathQuery({...page, kind: 'thumbnail'});

    return (
        <Pressable
            role='button'
            aria-label={intl.formatMessage({id: 'file.open_page', defaultMessage: 'Open page {pageNumber}'}, page)}
            onPress={() => navigation.navigate('Viewer', page)}
            style={({pressed}) => [styles.thumbnail, pressed && styles.pressed]}
            testID='document_detail.thumbnail'
        >
            {path ? (
                <StoredImage
                    path={path}
                    alt=''
                    contentFit='contain'
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                <Icon
                    name='file-text-outline'
                    color='disabled'
                />
            )}
            <View style={styles.pageNumber}>
                <AppText
                    size='caption'
                    color='lightLabel'
                >
                    {page.pageNumber}
                </AppText>
            </View>
        </Pressable>
    );
}

/** Mounts, and so downloads, only the thumbnails near the visible ones. */
export function ThumbnailStrip({documentId, file: {id: fileId, pageCount}}: Props) {
    const styles = useStyles();
    const pageNumbers = useMemo(() => Array.from({length: pageCount}, (_, index) => index + 1), [pageCount]);

    return (
        <FlatList
            data={pageNumbers}
            horizontal={true}
            initialNumToRender={4}
            windowSize={2}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.strip}
            renderItem={({item}) => (
                <PageThumbnail
                    documentId={documentId}
                    fileId={fileId}
                    pageNumber={item}
                />
            )}
        />
    );
}
