import {useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';
import {formatError} from '@i18n/error_messages';
import {formatFieldProblem} from '@i18n/field_problem_messages';

import {AppText} from '../app_text';
import {Button} from '../button';
import {Icon} from '../icon';
import {Sheet} from '../sheet/sheet';

import type {BulkItemResult, Document} from '@typings/api';

type Props = {
    documents: Document[];

    /** Has no entry for a document that Forward left out. */
    results: BulkItemResult[];
    onClose: () => void;
};

type RowProps = {document: Document; failureReason: string | undefined};

const messages = defineMessages({
    summary: {id: 'bulk.summary', defaultMessage: '{successCount, number} succeeded{failureCount, plural, =0 {} other {, # failed}}'},
    succeeded: {id: 'bulk.succeeded', defaultMessage: 'Succeeded'},
    notForwardable: {id: 'bulk.not_forwardable', defaultMessage: 'This document has no task that you can forward.'},
});

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 12},
    texts: {flex: 1},
});

function getFailureReason(intl: IntlShape, result: BulkItemResult | undefined) {
    if (!result) {
        return intl.formatMessage(messages.notForwardable);
    }
    if (Object.values(result.error?.details ?? {}).includes('unknown_field')) {
        return formatFieldProblem(intl, 'unknown_field');
    }
    return result.error && formatError(intl, result.error);
}

function ResultRow({document, failureReason}: RowProps) {
    const intl = useIntl();
    return (
        <View
            style={styles.row}
            testID={failureReason ? 'bulk_results.failure.row' : 'bulk_results.success.row'}
        >
            <Icon
                name={failureReason ? 'alert-circle-outline' : 'check-circle'}
                color={failureReason ? 'error' : 'success'}
            />
            <View style={styles.texts}>
                <AppText numberOfLines={2}>{document.title}</AppText>
                <AppText
                    size='small'
                    color={failureReason ? 'error' : 'secondaryText'}
                >
                    {failureReason ?? intl.formatMessage(messages.succeeded)}
                </AppText>
            </View>
        </View>
    );
}

/** Lists the outcome for each selected document, failures first. */
export function BulkResultSheet({documents, results, onClose}: Props) {
    const intl = useIntl();
    const rows = documents.map((document) => ({
        document,
        failureReason: getFailureReason(intl, results.find(({documentId}) => documentId === document.id)),
    }));
    const failures = rows.filter(({failureReason}) => failureReason);
    const successes = rows.filter(({failureReason}) => !failureReason);
    const counts = {successCount: successes.length, failureCount: failures.length};

    return (
        <Sheet
            title={intl.formatMessage(messages.summary, counts)}
            onClose={onClose}
            testID='bulk_results'
        >
            {[...failures, ...successes].map((row) => (
                <ResultRow
                    key={row.document.id}
                    {...row}
                />
            ))}
            <Button
                label={intl.formatMessage(commonMessages.done)}
                onPress={onClose}
                testID='bulk_results.done.button'
            />
        </Sheet>
    );
}
