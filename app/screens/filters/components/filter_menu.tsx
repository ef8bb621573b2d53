import {useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {useDeleteFilterMutation} from '@client/rest/filters';
import {OptionRow} from '@components/option_row';
import {ConfirmSheet} from '@components/sheet/confirm_sheet';
import {Sheet} from '@components/sheet/sheet';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {useErrorSnackBar} from '@hooks/use_error_snack_bar';
import {useSubmit} from '@hooks/use_submit';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';

import type {SavedFilter} from '@typings/api';

type Props = {
    filter: SavedFilter;
    onClose: () => void;
};

const messages = defineMessages({
    edit: {id: 'filters.rename_or_edit', defaultMessage: 'Rename or edit'},
    deleteTitle: {id: 'filters.delete.title', defaultMessage: 'Delete “{name}”?'},
    deleteDescription: {id: 'filters.delete.description', defaultMessage: 'Only the filter is deleted. The documents stay where they are.'},
});

export function FilterMenu({filter: {id, name, criteria}, onClose}: Props) {
    const intl = useIntl();
    const navigation = useAppNavigation();
    const showError = useErrorSnackBar();
    const [deleteFilter] = useDeleteFilterMutation();
    const [isConfirming, setIsConfirming] = useState(false);

    const [confirmDeletion, isDeleting] = useSubmit(async () => {
        const {error} = await deleteFilter(id);
        onClose();
        if (error) {
            showError(error);
        }
    });

    function editFilter() {
        onClose();
        navigation.navigate('EditFilter', {id, name, criteria});
    }

    if (isConfirming) {
        return (
            <ConfirmSheet
                title={intl.formatMessage(messages.deleteTitle, {name})}
                description={intl.formatMessage(messages.deleteDescription)}
                confirmLabel={intl.formatMessage(commonMessages.delete)}
                isDestructive={true}
                isLoading={isDeleting}
                onConfirm={confirmDeletion}
                onCancel={onClose}
            />
        );
    }
    return (
        <Sheet
            title={name}
            onClose={onClose}
        >
            <View>
                <OptionRow
                    icon='pencil-outline'
                    label={intl.formatMessage(messages.edit)}
                    onPress={editFilter}
                    testID='filter_menu.edit.button'
                />
                <OptionRow
                    icon='trash-can-outline'
                    label={intl.formatMessage(commonMessages.delete)}
                    isDestructive={true}
                    onPress={() => setIsConfirming(true)}
                    testID='filter_menu.delete.button'
                />
            </View>
        </Sheet>
    );
}
