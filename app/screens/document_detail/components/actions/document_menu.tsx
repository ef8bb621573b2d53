import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {OptionRow} from '@components/option_row';
import {Sheet} from '@components/sheet/sheet';
import {actionMessages} from '@i18n/action_messages';

import type {DocumentDetail} from '@typings/api';

const MENU_ITEMS = [
    {name: 'submit', requiredAction: 'submit', icon: 'send-outline'},
    {name: 'replace_file', requiredAction: 'edit_content', icon: 'upload-outline'},
    {name: 'move', requiredAction: 'move', icon: 'folder-move-outline'},
    {name: 'withdraw', requiredAction: 'withdraw', icon: 'reply-outline'},
    {name: 'archive', requiredAction: 'archive', icon: 'archive-outline'},
    {name: 'restore', requiredAction: 'restore', icon: 'archive-arrow-up-outline'},
] as const;

export type MenuItemName = typeof MENU_ITEMS[number]['name'];

type Props = {
    document: DocumentDetail;
    onSelect: (name: MenuItemName) => void;
    onClose: () => void;
};

export function getMenuItems({allowedActions}: DocumentDetail) {
    return MENU_ITEMS.filter(({requiredAction}) => allowedActions.includes(requiredAction));
}

export function DocumentMenu({document, onSelect, onClose}: Props) {
    const intl = useIntl();
    return (
        <Sheet
            title={document.displayId}
            onClose={onClose}
            testID='document_menu'
        >
            <View>
                {getMenuItems(document).map(({name, icon}) => (
                    <OptionRow
                        key={name}
                        icon={icon}
                        label={intl.formatMessage(actionMessages[name])}
                        onPress={() => onSelect(name)}
                        testID={`document_menu.${name}.option`}
                    />
                ))}
            </View>
        </Sheet>
    );
}
