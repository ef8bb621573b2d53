import {useState} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Button} from '@components/button';
import {VISIBILITY_ICONS} from '@components/conversation/discussion_row';
import {ErrorNotice} from '@components/error_notice';
import {TextField} from '@components/form/text_field';
import {Notice} from '@components/notice';
import {OptionRow} from '@components/option_row';
import {ScreenFooter} from '@components/screen_footer';
import {Section} from '@components/section';
import {GUTTER} from '@constants/theme';
import {MAX_TITLE_LENGTH} from '@contract/limits';
import {conversationMessages, visibilityDescriptionMessages, visibilityMessages} from '@i18n/conversation_messages';
import {defineMessages} from '@i18n/define_messages';

import type {Discussion, Reader} from '@typings/api';
import type {AppError} from '@typings/result';

export type DiscussionFormValues = Pick<Discussion, 'title' | 'visibility'> & {participants: Reader[]};

type Props = {
    values: DiscussionFormValues;
    error: AppError | undefined;
    isSubmitting: boolean;
    onChange: (changes: Partial<DiscussionFormValues>) => void;
    onPickParticipants: () => void;

    /** Called only with valid values. */
    onSubmit: () => void;
};

const VISIBILITIES = ['public', 'private'] as const;

const messages = defineMessages({
    topic: {id: 'new_discussion.topic', defaultMessage: 'Topic'},
    topicMissing: {id: 'new_discussion.topic_missing', defaultMessage: 'Say what the discussion is about.'},
    choosePeople: {id: 'new_discussion.choose_people', defaultMessage: 'Choose people'},
    participantMissing: {id: 'new_discussion.participant_missing', defaultMessage: 'Choose at least one person for a private discussion.'},
    submit: {id: 'new_discussion.submit', defaultMessage: 'Start discussion'},
});

const styles = StyleSheet.create({
    fields: {gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12},
});

export function DiscussionForm({values, error, isSubmitting, onChange, onPickParticipants, onSubmit}: Props) {
    const intl = useIntl();
    const [isValidated, setIsValidated] = useState(false);
    const {title, participants} = values;
    const isTitleMissing = title.trim() === '';
    const isParticipantMissing = values.visibility === 'private' && participants.length === 0;

    function removeParticipant(participantId: string) {
        onChange({participants: participants.filter(({id}) => id !== participantId)});
    }

    function submitForm() {
        setIsValidated(true);
        if (!isTitleMissing && !isParticipantMissing) {
            onSubmit();
        }
    }

    return (
        <>
            <ScrollView keyboardShouldPersistTaps='handled'>
                <View style={styles.fields}>
                    <TextField
                        label={intl.formatMessage(messages.topic)}
                        value={title}
                        error={isValidated && isTitleMissing ? intl.formatMessage(messages.topicMissing) : undefined}
                        maxLength={MAX_TITLE_LENGTH}
                        onChangeText={(text) => onChange({title: text})}
                        testID='new_discussion.title.input'
                    />
                    <View role='radiogroup'>
                        {VISIBILITIES.map((visibility) => (
                            <OptionRow
                                key={visibility}
                                role='radio'
                                icon={VISIBILITY_ICONS[visibility]}
                                label={intl.formatMessage(visibilityMessages[visibility])}
                                description={intl.formatMessage(visibilityDescriptionMessages[visibility])}
                                isChecked={visibility === values.visibility}
                                onPress={() => onChange({visibility})}
                                testID={`new_discussion.${visibility}.radio`}
                            />
                        ))}
                    </View>
                </View>
                <Section title={intl.formatMessage(conversationMessages.participants)}>
                    {participants.map((participant) => (
                        <OptionRow
                            key={participant.id}
                            role='checkbox'
                            label={participant.displayName}
                            isChecked={true}
                            onPress={() => removeParticipant(participant.id)}
                        />
                    ))}
                    <Button
                        label={intl.formatMessage(messages.choosePeople)}
                        icon='account-plus-outline'
                        variant='tinted'
                        onPress={onPickParticipants}
                        testID='new_discussion.choose_people.button'
                    />
                </Section>
            </ScrollView>
            <ScreenFooter>
                {isValidated && isParticipantMissing && (
                    <Notice
                        tone='error'
                        text={intl.formatMessage(messages.participantMissing)}
                    />
                )}
                <ErrorNotice error={error}/>
                <Button
                    label={intl.formatMessage(messages.submit)}
                    isLoading={isSubmitting}
                    onPress={submitForm}
                    testID='new_discussion.submit.button'
                />
            </ScreenFooter>
        </>
    );
}
