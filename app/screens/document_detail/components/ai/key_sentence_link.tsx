import {useIntl} from 'react-intl';
import {Pressable, View} from 'react-native';

import {AppText} from '@components/app_text';
import {MIN_TOUCH_SIZE} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';

import type {KeySentence, Summary} from '@typings/api';

type Props = {
    summary: Summary;
    sentence: KeySentence;
};

const topicMessages = defineMessages({
    parties: {id: 'ai.topic.parties', defaultMessage: 'Parties'},
    subject: {id: 'ai.topic.subject', defaultMessage: 'Subject'},
    amount: {id: 'ai.topic.amount', defaultMessage: 'Price'},
    payment: {id: 'ai.topic.payment', defaultMessage: 'Payment terms'},
    duration: {id: 'ai.topic.duration', defaultMessage: 'Duration'},
});

const useStyles = createStylesHook((theme) => ({
    link: {minHeight: MIN_TOUCH_SIZE, marginHorizontal: -8, paddingHorizontal: 8, paddingVertical: 4, borderRadius: 4},
    pressed: {backgroundColor: theme.pressedBackground},
    header: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12},
}));

export function KeySentenceLink({summary: {documentId, fileId}, sentence: {text, topic, pageNumber}}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const navigation = useAppNavigation();

    return (
        <Pressable
            role='link'
            onPress={() => navigation.navigate('Viewer', {documentId, fileId, pageNumber})}
            style={({pressed}) => [styles.link, pressed && styles.pressed]}
        >
            <View style={styles.header}>
                {topic && (
                    <AppText
                        size='small'
                        color='headerText'
                        isBold={true}
                    >
                        {intl.formatMessage(topicMessages[topic])}
                    </AppText>
                )}
                <AppText
                    size='small'
                    color='link'
                >
                    {intl.formatMessage(commonMessages.page, {pageNumber})}
                </AppText>
            </View>
            <AppText size='small'>{text}</AppText>
        </Pressable>
    );
}
