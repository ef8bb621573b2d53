import {useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {useGetDepartmentsQuery} from '@client/rest/search';
import {useDocumentTypes} from '@hooks/use_document_types';
import {statusMessages} from '@i18n/status_messages';

import {OptionRow} from '../option_row';
import {QueryView} from '../query_view';

import {CriterionSheet, type CriterionEditorProps} from './criterion_sheet';

import type {SelectOption} from '../sheet/select_sheet';
import type {DocumentStatus} from '@typings/api';

type CheckboxListProps<Value> = {
    options: SelectOption<Value>[];
    values: Value[];
    onChange: (values: Value[]) => void;
};

const STATUSES = Object.keys(statusMessages) as DocumentStatus[];

function CheckboxList<Value extends string>({options, values, onChange}: CheckboxListProps<Value>) {
    function toggleValue(value: Value) {
        onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
    }

    return (
        <View>
            {options.map(({value, label}) => (
                <OptionRow
                    key={value}
                    role='checkbox'
                    label={label}
                    isChecked={values.includes(value)}
                    onPress={() => toggleValue(value)}
                />
            ))}
        </View>
    );
}

export function TypeSheet({criteria, onApply, ...sheetProps}: CriterionEditorProps) {
    const query = useDocumentTypes();
    const [types, setTypes] = useState(criteria.types ?? []);
    return (
        <CriterionSheet
            {...sheetProps}
            onSubmit={() => onApply({types})}
            onClear={() => onApply({types: []})}
        >
            <QueryView query={query}>
                {(items) => (
                    <CheckboxList
                        options={items.map(({key, name}) => ({value: key, label: name}))}
                        values={types}
                        onChange={setTypes}
                    />
                )}
            </QueryView>
        </CriterionSheet>
    );
}

export function StatusSheet({criteria, onApply, ...sheetProps}: CriterionEditorProps) {
    const intl = useIntl();
    const [statuses, setStatuses] = useState(criteria.statuses ?? []);
    return (
        <CriterionSheet
            {...sheetProps}
            onSubmit={() => onApply({statuses})}
            onClear={() => onApply({statuses: []})}
        >
            <CheckboxList
                options={STATUSES.map((value) => ({value, label: intl.formatMessage(statusMessages[value])}))}
                values={statuses}
                onChange={setStatuses}
            />
        </CriterionSheet>
    );
}

export function DepartmentSheet({criteria, onApply, ...sheetProps}: CriterionEditorProps) {
    const query = useGetDepartmentsQuery();
    const [departmentIds, setDepartmentIds] = useState(criteria.departmentIds ?? []);
    return (
        <CriterionSheet
            {...sheetProps}
            onSubmit={() => onApply({departmentIds})}
            onClear={() => onApply({departmentIds: []})}
        >
            <QueryView query={query}>
                {({items}) => (
                    <CheckboxList
                        options={items.map(({id, name}) => ({value: id, label: name}))}
                        values={departmentIds}
                        onChange={setDepartmentIds}
                    />
                )}
            </QueryView>
        </CriterionSheet>
    );
}
