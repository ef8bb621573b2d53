import {useIntl} from 'react-intl';
import {Pressable, View} from 'react-native';

import {createStylesHook} from '@context/theme';
import {formatByteCount} from '@utils/files';

import {AppText} from './app_text';
import {Icon} from './icon';
import {Caption} from './secondary_text';

import type {ReactNode} from 'react';

type Props = {
    fileName: string;
    byteCount?: number;

    /** Shown after the size. */
    note?: string;

    /** An icon button at the trailing edge. */
    trailing?: ReactNode;
    onPress?: () => void;
    testID?: string;
};

const FILE_ICONS = [
    {pattern: /\.pdf$/i, name: 'file-pdf-outline', color: 'pdfFile'},
    {pattern: /\.(jpe?g|png|gif|webp|hei[cf]|tiff?)$/i, name: 'file-image-outline', color: 'documentFile'},
    {pattern: /\.(docx?|odt|rtf)$/i, name: 'file-word-outline', color: 'documentFile'},
    {pattern: /\.(xlsx?|ods|csv)$/i, name: 'file-excel-outline', color: 'spreadsheetFile'},
    {pattern: /\.(pptx?|odp)$/i, name: 'file-powerpoint-outline', color: 'pdfFile'},
] as const;

const useStyles = createStylesHook((theme) => ({
    frame: {flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: 4, borderColor: theme.border},
    content: {flex: 1, minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8},
    pressed: {backgroundColor: theme.pressedBackground},
    texts: {flex: 1},
}));

export function FileRow({fileName, byteCount, note, trailing, onPress, testID}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const icon = FILE_ICONS.find(({pattern}) => pattern.test(fileName));
    const sizeText = byteCount === undefined ? undefined : formatByteCount(intl, byteCount);

    return (
        <View style={styles.frame}>
            <Pressable
                role={onPress && 'button'}
                onPress={onPress}
                style={({pressed}) => [styles.content, pressed && onPress && styles.pressed]}
                testID={testID}
            >
                <Icon
                    name={icon?.name ?? 'file-generic-outline'}
                    color={icon?.color}
                    size={32}
                />
                <View style={styles.texts}>
                    <AppText
                        size='small'
                        color='headerText'
                        isBold={true}
                        numberOfLines={2}
                    >
                        {fileName}
                    </AppText>
                    <Caption>{[sizeText, note].filter(Boolean).join(' · ')}</Caption>
                </View>
            </Pressable>
            {trailing}
        </View>
    );
}
