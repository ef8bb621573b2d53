import {Fragment, useRef} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '@components/app_text';
import {Button} from '@components/button';
import {Icon} from '@components/icon';
import {createStylesHook} from '@context/theme';

import type {Folder} from '@typings/api';

type Props = {
    folder: Folder;
    ancestors: Folder[];

    /** Receives null for the top level. */
    onOpenFolder: (folderId: string | null) => void;
};

const useStyles = createStylesHook((theme) => ({
    bar: {borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: theme.divider},
    content: {alignItems: 'center', paddingHorizontal: 10},
    item: {minWidth: 44, paddingHorizontal: 6},
}));

export function Breadcrumbs({folder, ancestors, onOpenFolder}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const scrollView = useRef<ScrollView>(null);
    const topLevel = {id: null, name: intl.formatMessage({id: 'documents.all_folders', defaultMessage: 'All folders'})};

    return (
        <View
            style={styles.bar}
            testID='documents.breadcrumbs'
        >
            <ScrollView
                ref={scrollView}
                horizontal={true}
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.content}
                onContentSizeChange={() => scrollView.current?.scrollToEnd({animated: false})}
            >
                {[topLevel, ...ancestors].map(({id, name}) => (
                    <Fragment key={id}>
                        <Button
                            label={name}
                            variant='link'
                            isCompact={true}
                            onPress={() => onOpenFolder(id)}
                            style={styles.item}
                        />
                        <Icon
                            name='chevron-right'
                            size={16}
                        />
                    </Fragment>
                ))}
                <AppText
                    size='small'
                    style={styles.item}
                >
                    {folder.name}
                </AppText>
            </ScrollView>
        </View>
    );
}
