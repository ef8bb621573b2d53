import {useState} from 'react';
import {useIntl} from 'react-intl';

import {useCriteriaLabels} from '@hooks/use_criteria_labels';
import {criterionMessages} from '@i18n/search_messages';

import {Chip} from './chip';
import {DepartmentSheet, StatusSheet, TypeSheet} from './choice_sheets';
import {ContractNumberSheet} from './contract_number_sheet';
import {DateRangeSheet} from './date_range_sheet';

import type {SearchCriteria} from '@typings/api';

type Props = {
    criteria: SearchCriteria;
    onChange: (criteria: SearchCriteria) => void;
};

const SHEETS = [
    {name: 'types', Sheet: TypeSheet},
    {name: 'statuses', Sheet: StatusSheet},
    {name: 'dates', Sheet: DateRangeSheet},
    {name: 'departmentIds', Sheet: DepartmentSheet},
    {name: 'contractNumber', Sheet: ContractNumberSheet},
] as const;

/** A chip for each criterion except the query. The parent lays the chips out. */
export function CriteriaChips({criteria, onChange}: Props) {
    const intl = useIntl();
    const labels = useCriteriaLabels(criteria);
    const [openSheet, setOpenSheet] = useState<(typeof SHEETS)[number]>();

    function applyChanges(changes: SearchCriteria) {
        setOpenSheet(undefined);
        onChange({...criteria, ...changes});
    }

    return (
        <>
            {SHEETS.map((sheet) => {
                const title = intl.formatMessage(criterionMessages[sheet.name]);
                const label = labels[sheet.name];
                return (
                    <Chip
                        key={sheet.name}
                        label={label ?? title}
                        accessibilityLabel={label && `${title}: ${label}`}
                        isActive={label !== undefined}
                        onPress={() => setOpenSheet(sheet)}
                        testID={`criteria.${sheet.name}.chip`}
                    />
                );
            })}
            <Chip
                role='checkbox'
                label={intl.formatMessage(criterionMessages.overdueOnly)}
                isActive={Boolean(criteria.overdueOnly)}
                onPress={() => applyChanges({overdueOnly: !criteria.overdueOnly})}
                testID='criteria.overdueOnly.chip'
            />
            {openSheet && (
                <openSheet.Sheet
                    title={intl.formatMessage(criterionMessages[openSheet.name])}
                    criteria={criteria}
                    onApply={applyChanges}
                    onClose={() => setOpenSheet(undefined)}
                />
            )}
        </>
    );
}
