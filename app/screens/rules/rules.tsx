import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useGetRulesQuery} from '@client/rest/rules';
import {AppText} from '@components/app_text';
import {EmptyState} from '@components/empty_state';
import {Icon, type IconName} from '@components/icon';
import {Notice} from '@components/notice';
import {QueryView} from '@components/query_view';
import {RefreshableList} from '@components/refreshable_list';
import {Screen} from '@components/screen';
import {Section} from '@components/section';
import {GUTTER} from '@constants/theme';
import {defineMessages} from '@i18n/define_messages';

import {describeFiling, describeWorkflow} from './describe_rules';

import type {RootScreenProps} from '@typings/navigation';

const messages = defineMessages({
    title: {id: 'rules.title', defaultMessage: 'Rules'},
    explanation: {id: 'rules.explanation', defaultMessage: 'The first rule that matches chooses the folder. Change rules and stages in the web console.'},
    emptyTitle: {id: 'rules.empty.title', defaultMessage: 'No rules yet'},
    emptyDescription: {id: 'rules.empty.description', defaultMessage: 'Add a document type in the web console.'},
});

const styles = StyleSheet.create({
    header: {padding: GUTTER},
    sentence: {flexDirection: 'row', gap: 12},
    text: {flex: 1},
});

function SentenceList({icon, sentences}: {icon: IconName; sentences: string[]}) {
    return sentences.map((sentence, index) => (
        <View
            key={index}
            style={styles.sentence}
        >
            <Icon
                name={icon}
                size={20}
            />
            <AppText
                size='small'
                style={styles.text}
            >
                {sentence}
            </AppText>
        </View>
    ));
}

export function RulesScreen({navigation}: RootScreenProps<'Rules'>) {
    const intl = useIntl();
    const insets = useSafeAreaInsets();
    const query = useGetRulesQuery();

    return (
        <Screen
            title={intl.formatMessage(messages.title)}
            onBack={navigation.goBack}
            testID='rules.screen'
        >
            <QueryView query={query}>
                {(configuration) => (
                    <RefreshableList
                        data={configuration.documentTypes}
                        onRefresh={query.refetch}
                        contentContainerStyle={{paddingBottom: insets.bottom}}
                        ListHeaderComponentStyle={styles.header}
                        ListHeaderComponent={(
                            <Notice
                                tone='info'
                                text={intl.formatMessage(messages.explanation)}
                            />
                        )}
                        ListEmptyComponent={(
                            <EmptyState
                                icon='sitemap-outline'
                                title={intl.formatMessage(messages.emptyTitle)}
                                description={intl.formatMessage(messages.emptyDescription)}
                            />
                        )}
                        renderItem={({item}) => (
                            <Section title={item.name}>
                                <SentenceList
                                    icon='folder-outline'
                                    sentences={describeFiling(intl, item, configuration)}
                                />
                                <SentenceList
                                    icon='check-circle-outline'
                                    sentences={describeWorkflow(intl, item, configuration)}
                                />
                            </Section>
                        )}
                    />
                )}
            </QueryView>
        </Screen>
    );
}
