import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {OptionRow} from '@components/option_row';
import {Sheet} from '@components/sheet/sheet';
import {defineMessages} from '@i18n/define_messages';

import type {AiAction} from '@typings/api';

type Props = {
    title: string;
    actions: AiAction[];
    onSelect: (actionId: string) => void;
    onClose: () => void;
};

const ICONS_BY_OUTPUT_MODE = {
    text: 'text-box-outline',
    metadata: 'format-list-bulleted',
    new_document: 'file-text-outline',
} as const;

const outputModeMessages = defineMessages({
    text: {id: 'ai.output.text', defaultMessage: 'Creates text that you can copy'},
    metadata: {id: 'ai.output.metadata', defaultMessage: 'Proposes field values for you to confirm'},
    new_document: {id: 'ai.output.new_document', defaultMessage: 'Creates a draft in the same folder'},
});

export function ActionsMenu({title, actions, onSelect, onClose}: Props) {
    const intl = useIntl();
    return (
        <Sheet
            title={title}
            onClose={onClose}
            testID='ai_actions_menu'
        >
            <View>
                {actions.map(({id, name, outputMode}) => (
                    <OptionRow
                        key={id}
                        icon={ICONS_BY_OUTPUT_MODE[outputMode]}
                        label={name}
                        description={intl.formatMessage(outputModeMessages[outputMode])}
                        onPress={() => onSelect(id)}
                    />
                ))}
            </View>
        </Sheet>
    );
}
