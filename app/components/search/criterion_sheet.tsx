import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {Button} from '../button';
import {FormSheet} from '../form_sheet';

import type {SearchCriteria} from '@typings/api';
import type {ReactNode} from 'react';

/** The props of a sheet that edits one criterion. `onApply` receives the changed fields only. */
export type CriterionEditorProps = {
    title: string;
    criteria: SearchCriteria;
    onApply: (changes: SearchCriteria) => void;
    onClose: () => void;
};

type Props = {
    title: string;
    hasTypedChanges?: boolean;
    onSubmit: () => void;
    onClear: () => void;
    onClose: () => void;
    children: ReactNode;
};

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    button: {flexGrow: 1},
});

export function CriterionSheet({title, hasTypedChanges = false, onSubmit, onClear, onClose, children}: Props) {
    const intl = useIntl();
    return (
        <FormSheet
            title={title}
            hasChanges={hasTypedChanges}
            onClose={onClose}
        >
            {children}
            <View style={styles.buttons}>
                <Button
                    label={intl.formatMessage({id: 'search.criterion.clear', defaultMessage: 'Clear'})}
                    variant='tinted'
                    onPress={onClear}
                    style={styles.button}
                />
                <Button
                    label={intl.formatMessage({id: 'search.criterion.apply', defaultMessage: 'Apply'})}
                    onPress={onSubmit}
                    style={styles.button}
                    testID='criterion_sheet.apply.button'
                />
            </View>
        </FormSheet>
    );
}
