import {useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {TextInput, View} from 'react-native';

import {MIN_TOUCH_SIZE} from '@constants/theme';
import {createStylesHook, useTheme} from '@context/theme';
import {MAX_POST_LENGTH} from '@contract/limits';
import {useDraft} from '@hooks/use_draft';
import {useSubmit} from '@hooks/use_submit';
import {defineMessages} from '@i18n/define_messages';

import {ErrorNotice} from '../error_notice';
import {IconButton} from '../icon_button';
import {Notice} from '../notice';
import {ScreenFooter} from '../screen_footer';

import type {NewOutboxItem} from '@typings/outbox';
import type {AppError} from '@typings/result';

type Props = {
    draftId: string;
    label: string;
    shouldFocus?: boolean;
    buildOutboxItem: (body: string) => NewOutboxItem;
};

const messages = defineMessages({
    send: {id: 'composer.send', defaultMessage: 'Send'},
    tooLong: {id: 'composer.too_long', defaultMessage: 'Too long: {length, number} of {maxLength, number} characters.'},
});

const useStyles = createStylesHook((theme) => ({
    row: {flexDirection: 'row', alignItems: 'flex-end', gap: 4, marginRight: -8},
    input: {
        flex: 1,
        minHeight: MIN_TOUCH_SIZE,
        maxHeight: 132,
        paddingHorizontal: 12,
        paddingTop: 11,
        paddingBottom: 11,
        borderWidth: 1,
        borderRadius: 12,
        borderColor: theme.disabled,
        fontSize: 16,
        color: theme.headerText,
    },
}));

/** Queues a comment or a message. Only this component reads the draft, so typing re-renders nothing else. */
export function Composer({draftId, label, shouldFocus, buildOutboxItem}: Props) {
    const intl = useIntl();
    const theme = useTheme();
    const styles = useStyles();
    const {value, setValue, enqueueDraft} = useDraft(draftId, {body: ''});
    const [error, setError] = useState<AppError>();
    const submission = useRef({sentText: '', addedText: ''});

    // The input has no maxLength, which would cut pasted text without notice.
    const body = value.body.trim();
    const isTooLong = body.length > MAX_POST_LENGTH;

    function changeText(text: string) {
        const {sentText} = submission.current;
        if (text.startsWith(sentText)) {
            submission.current.addedText = text.slice(sentText.length);
        }
        setValue({body: text});
    }

    const [submitPost] = useSubmit(async () => {
        submission.current = {sentText: value.body, addedText: ''};
        const result = await enqueueDraft(buildOutboxItem(body));
        setError(result.error);

        // The draft ends only when its item is stored, and the user may have started the next post by then.
        const {addedText} = submission.current;
        if (result.data && addedText) {
            setValue((nextValue) => ({body: addedText + nextValue.body}));
        }
    });

    return (
        <ScreenFooter>
            <ErrorNotice error={error}/>
            {isTooLong && (
                <Notice
                    tone='error'
                    text={intl.formatMessage(messages.tooLong, {length: body.length, maxLength: MAX_POST_LENGTH})}
                />
            )}
            <View style={styles.row}>
                <TextInput
                    aria-label={label}
                    placeholder={label}
                    placeholderTextColor={theme.secondaryText}
                    keyboardAppearance={theme.isDark ? 'dark' : 'light'}
                    multiline={true}
                    autoFocus={shouldFocus}
                    value={value.body}
                    onChangeText={changeText}
                    style={styles.input}
                    testID='composer.input'
                />
                <IconButton
                    icon='send'
                    label={intl.formatMessage(messages.send)}
                    color='link'
                    isDisabled={body === '' || isTooLong}
                    onPress={submitPost}
                    testID='composer.send.button'
                />
            </View>
        </ScreenFooter>
    );
}
