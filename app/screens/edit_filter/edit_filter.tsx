import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {useSaveFilterMutation} from '@client/rest/filters';
import {Button} from '@components/button';
import {ErrorNotice} from '@components/error_notice';
import {DiscardGuard} from '@components/form/discard_guard';
import {FormScrollView} from '@components/form/form_scroll_view';
import {TextField} from '@components/form/text_field';
import {Screen} from '@components/screen';
import {ScreenFooter} from '@components/screen_footer';
import {CriteriaChips} from '@components/search/criteria_chips';
import {useSnackBar} from '@context/snack_bar';
import {MAX_FILTER_NAME_LENGTH, MAX_SEARCH_QUERY_LENGTH} from '@contract/limits';
import {useIdempotencyKeys} from '@hooks/use_idempotency_keys';
import {useSubmit} from '@hooks/use_submit';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';
import {formatFieldProblem} from '@i18n/field_problem_messages';
import {filterMessages} from '@i18n/search_messages';
import {areCriteriaEqual} from '@utils/search_criteria';

import type {RootScreenProps} from '@typings/navigation';

const messages = defineMessages({
    name: {id: 'edit_filter.name', defaultMessage: 'Filter name'},
    query: {id: 'edit_filter.query', defaultMessage: 'Search text (optional)'},
    saved: {id: 'edit_filter.saved', defaultMessage: 'Filter saved.'},
});

const styles = StyleSheet.create({
    chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});

export function EditFilterScreen({navigation, route}: RootScreenProps<'EditFilter'>) {
    const {id, name: initialName = '', criteria: initialCriteria} = route.params;
    const intl = useIntl();
    const showSnackBar = useSnackBar();
    const getIdempotencyKey = useIdempotencyKeys();
    const [saveFilter, {error, isSuccess}] = useSaveFilterMutation();
    const [name, setName] = useState(initialName);
    const [criteria, setCriteria] = useState(initialCriteria);
    const [isValidated, setIsValidated] = useState(false);
    const isNameMissing = name.trim() === '';

    const [submitFilter, isSaving] = useSubmit(async () => {
        setIsValidated(true);
        if (isNameMissing) {
            return;
        }
        const {data} = await saveFilter({id, name, criteria, idempotencyKey: getIdempotencyKey({name, criteria})});
        if (data) {
            showSnackBar({tone: 'success', text: intl.formatMessage(messages.saved)});
        }
    });

    return (
        <Screen
            title={intl.formatMessage(id ? filterMessages.edit : filterMessages.create)}
            onBack={navigation.goBack}
            testID='edit_filter.screen'
        >
            <FormScrollView>
                <TextField
                    label={intl.formatMessage(messages.name)}
                    value={name}
                    error={isValidated && isNameMissing ? formatFieldProblem(intl, 'required') : undefined}
                    maxLength={MAX_FILTER_NAME_LENGTH}
                    returnKeyType='done'
                    onChangeText={setName}
                    testID='edit_filter.name.input'
                />
                <TextField
                    label={intl.formatMessage(messages.query)}
                    value={criteria.query ?? ''}
                    maxLength={MAX_SEARCH_QUERY_LENGTH}
                    autoCapitalize='none'
                    autoCorrect={false}
                    returnKeyType='done'
                    onChangeText={(query) => setCriteria({...criteria, query})}
                    testID='edit_filter.query.input'
                />
                <View style={styles.chips}>
                    <CriteriaChips
                        criteria={criteria}
                        onChange={setCriteria}
                    />
                </View>
            </FormScrollView>
            <ScreenFooter>
                <ErrorNotice error={error}/>
                <Button
                    label={intl.formatMessage(commonMessages.save)}
                    isLoading={isSaving}
                    onPress={submitFilter}
                    testID='edit_filter.save.button'
                />
            </ScreenFooter>
            <DiscardGuard
                hasChanges={name !== initialName || !areCriteriaEqual(criteria, initialCriteria)}
                isSaved={isSuccess}
            />
        </Screen>
    );
}
