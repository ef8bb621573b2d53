import {useIntl} from 'react-intl';
import {ScrollView, View} from 'react-native';

import {IconButton} from '@components/icon_button';
import {StoredImage} from '@components/stored_image';
import {createStylesHook} from '@context/theme';
import {defineMessages} from '@i18n/define_messages';

import type {OutboxFile} from '@typings/outbox';

type Props = {
    pages: OutboxFile[];
    onMove: (page: OutboxFile, newIndex: number) => void;
    onDelete: (page: OutboxFile) => void;
};

const messages = defineMessages({
    page: {id: 'scan.page', defaultMessage: 'Page {pageNumber}'},
    moveEarlier: {id: 'scan.page.move_earlier', defaultMessage: 'Move page {pageNumber} earlier'},
    moveLater: {id: 'scan.page.move_later', defaultMessage: 'Move page {pageNumber} later'},
    delete: {id: 'scan.page.delete', defaultMessage: 'Delete page {pageNumber}'},
});

const useStyles = createStylesHook((theme) => ({
    strip: {flexGrow: 0},
    content: {gap: 12},
    page: {borderWidth: 1, borderRadius: 8, borderColor: theme.border, overflow: 'hidden'},
    image: {height: 160, backgroundColor: theme.panel},
    controls: {flexDirection: 'row'},
}));

export function PageStrip({pages, onMove, onDelete}: Props) {
    const intl = useIntl();
    const styles = useStyles();

    return (
        <ScrollView
            horizontal={true}
            style={styles.strip}
            contentContainerStyle={styles.content}
        >
            {pages.map((page, index) => {
                const values = {pageNumber: index + 1};
                return (
                    <View
                        key={page.path}
                        style={styles.page}
                    >
                        <StoredImage
                            path={page.path}
                            accessibilityLabel={intl.formatMessage(messages.page, values)}
                            contentFit='contain'
                            style={styles.image}
                        />
                        <View style={styles.controls}>
                            <IconButton
                                icon='chevron-left'
                                label={intl.formatMessage(messages.moveEarlier, values)}
                                isDisabled={index === 0}
                                onPress={() => onMove(page, index - 1)}
                            />
                            <IconButton
                                icon='trash-can-outline'
                                color='error'
                                label={intl.formatMessage(messages.delete, values)}
                                onPress={() => onDelete(page)}
                            />
                            <IconButton
                                icon='chevron-right'
                                label={intl.formatMessage(messages.moveLater, values)}
                                isDisabled={index === pages.length - 1}
                                onPress={() => onMove(page, index + 1)}
                            />
                        </View>
                    </View>
                );
            })}
        </ScrollView>
    );
}
