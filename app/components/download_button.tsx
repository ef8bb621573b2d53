import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE} from '@constants/theme';
import {useTheme} from '@context/theme';
import {useShareFile} from '@hooks/use_share_file';
import {fileMessages} from '@i18n/file_messages';

import {IconButton} from './icon_button';

import type {ShareableFile} from '@client/rest/file_resources';

type Props = {
    file: ShareableFile;
};

const styles = StyleSheet.create({
    indicator: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE},
});

export function DownloadButton({file}: Props) {
    const intl = useIntl();
    const theme = useTheme();
    const [shareFile, isDownloading] = useShareFile(file);
    const label = intl.formatMessage(fileMessages.downloadNamed, {fileName: file.fileName});

    if (isDownloading) {
        return (
            <ActivityIndicator
                aria-label={label}
                color={theme.link}
                style={styles.indicator}
            />
        );
    }
    return (
        <IconButton
            icon='download-outline'
            label={label}
            color='link'
            onPress={shareFile}
            testID='file.download.button'
        />
    );
}
