import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {formatDateTime} from '@utils/format';

import {AppText} from '../app_text';
import {Avatar} from '../avatar';
import {Caption} from '../secondary_text';

import type {Comment, Message} from '@typings/api';
import type {ReactNode} from 'react';

export type Post = Comment | Message;

type LayoutProps = {
    authorName: string;
    body: string;

    /** Shown beside the author's name. */
    status: ReactNode;
    isDimmed?: boolean;
    maxLineCount?: number;
    testID?: string;
};

const styles = StyleSheet.create({
    post: {flexDirection: 'row', gap: 12, paddingVertical: 8},
    texts: {flex: 1, minWidth: 0, gap: 2},
    header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
});

export function PostLayout({authorName, body, status, isDimmed, maxLineCount, testID}: LayoutProps) {
    return (
        <View
            style={styles.post}
            testID={testID}
        >
            <Avatar name={authorName}/>
            <View style={styles.texts}>
                <View style={styles.header}>
                    <AppText
                        size='small'
                        color='headerText'
                        isBold={true}
                    >
                        {authorName}
                    </AppText>
                    {status}
                </View>
                <AppText
                    color={isDimmed ? 'secondaryText' : 'text'}
                    selectable={!isDimmed && maxLineCount === undefined}
                    numberOfLines={maxLineCount}
                >
                    {body}
                </AppText>
            </View>
        </View>
    );
}

/** A comment or a discussion message that the server has stored. */
export function PostRow({post, maxLineCount}: {post: Post; maxLineCount?: number}) {
    const intl = useIntl();
    return (
        <PostLayout
            authorName={post.authorName}
            body={post.body}
            maxLineCount={maxLineCount}
            status={(
                <Caption>{formatDateTime(intl, post.createdAt)}</Caption>
            )}
            testID='post.row'
        />
    );
}
