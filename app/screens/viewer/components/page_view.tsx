import {useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@components/app_text';
import {Spinner} from '@components/spinner';
import {GUTTER} from '@constants/theme';
import {useServices} from '@context/services';
import {createStylesHook, useTheme} from '@context/theme';
import {commonMessages} from '@i18n/common_messages';
import {logError} from '@utils/logger';

import type {ViewerEvent, ViewerHandle} from '@typings/platform/viewer';

type Props = {
    path: string;
    kind: 'pdf' | 'image';
    initialPageNumber: number;
    onFailure: () => void;
};

const useStyles = createStylesHook((theme) => ({
    container: {flex: 1},
    cover: {position: 'absolute', inset: 0, backgroundColor: theme.background},
    indicator: {
        position: 'absolute',
        alignSelf: 'center',
        paddingHorizontal: 12,
        paddingVertical: 6,
        borderRadius: 16,
        backgroundColor: theme.darkLabel,
        pointerEvents: 'none',
    },
}));

/** Shows a cached file in the viewer page, which reads it in chunks through messages. */
export function PageView({path, kind, initialPageNumber, onFailure}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const backgroundColor = useTheme().groupedBackground;
    const {files, ViewerWebView} = useServices();
    const viewer = useRef<ViewerHandle>(null);
    const [isRendered, setIsRendered] = useState(false);
    const [{pageNumber, pageCount}, setPosition] = useState({pageNumber: initialPageNumber, pageCount: 0});

    function reportFailure(cause: unknown) {
        logError(`showing ${path} failed`, cause);
        onFailure();
    }

    async function handleEvent(event: ViewerEvent) {
        switch (event.type) {
            case 'ready': {
                const byteCount = await files.getByteCount(await files.getUri(path));
                return viewer.current?.sendCommand({type: 'open', kind, byteCount, pageNumber, backgroundColor});
            }
            case 'read': {
                const base64 = await files.readBase64(path, event.begin, event.end);
                return viewer.current?.sendCommand({type: 'chunk', requestId: event.requestId, base64});
            }
            case 'rendered':
                return setIsRendered(true);
            case 'pageChanged':
                return setPosition(event);
            case 'failed':
                return reportFailure(event.reason);
        }
    }

    return (
        <View style={styles.container}>
            <ViewerWebView
                ref={viewer}
                onEvent={(event) => handleEvent(event).catch(reportFailure)}
            />
            {pageCount > 1 && (
                <View
                    style={[styles.indicator, {bottom: GUTTER + insets.bottom}]}
                    testID='viewer.page_indicator'
                >
                    <AppText
                        size='small'
                        color='lightLabel'
                        isBold={true}
                    >
                        {intl.formatMessage(commonMessages.pageOfCount, {pageNumber, pageCount})}
                    </AppText>
                </View>
            )}
            {!isRendered && <View style={styles.cover}><Spinner/></View>}
        </View>
    );
}
