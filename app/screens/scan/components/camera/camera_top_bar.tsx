import {useIntl} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';

import {AppText} from '@components/app_text';
import {Icon} from '@components/icon';
import {IconButton} from '@components/icon_button';
import {GUTTER, MIN_TOUCH_SIZE} from '@constants/theme';
import {useServices} from '@context/services';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';
import {settingsChanged} from '@store/settings';

type Props = {
    isTorchOn: boolean;
    onChangeTorch: (isTorchOn: boolean) => void;
    onClose: () => void;
};

const messages = defineMessages({
    automatic: {id: 'scan.automatic', defaultMessage: 'Auto capture'},
    turnTorchOn: {id: 'scan.torch.turn_on', defaultMessage: 'Turn the torch on'},
    turnTorchOff: {id: 'scan.torch.turn_off', defaultMessage: 'Turn the torch off'},
});

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8},
    control: {borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: '#ffffff29'},
    active: {backgroundColor: 'white'},
    toggle: {
        flexDirection: 'row',
        flexShrink: 1,
        alignItems: 'center',
        gap: 4,
        minHeight: MIN_TOUCH_SIZE,
        marginLeft: 'auto',
        paddingHorizontal: GUTTER,
    },
    label: {flexShrink: 1},
    pressed: {opacity: 0.72},
});

export function CameraTopBar({isTorchOn, onChangeTorch, onClose}: Props) {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const hasTorch = useServices().camera.useHasTorch();
    const isAutomatic = useAppSelector((state) => !state.settings.isManualCapture);
    const toggleStyle = [styles.control, styles.toggle, isAutomatic && styles.active];

    return (
        <View style={styles.bar}>
            <View style={styles.control}>
                <IconButton
                    icon='close'
                    color='lightLabel'
                    label={intl.formatMessage(commonMessages.close)}
                    onPress={onClose}
                />
            </View>
            <Pressable
                role='switch'
                aria-checked={isAutomatic}
                onPress={() => dispatch(settingsChanged({isManualCapture: isAutomatic}))}
                style={({pressed}) => [toggleStyle, pressed && styles.pressed]}
                testID='scan.automatic.switch'
            >
                {isAutomatic && (
                    <Icon
                        name='check'
                        size={18}
                        color='darkLabel'
                    />
                )}
                <AppText
                    size='small'
                    color={isAutomatic ? 'darkLabel' : 'lightLabel'}
                    isBold={true}
                    style={styles.label}
                >
                    {intl.formatMessage(messages.automatic)}
                </AppText>
            </Pressable>
            {hasTorch && (
                <View style={[styles.control, isTorchOn && styles.active]}>
                    <IconButton
                        icon='torch'
                        color={isTorchOn ? 'darkLabel' : 'lightLabel'}
                        label={intl.formatMessage(isTorchOn ? messages.turnTorchOff : messages.turnTorchOn)}
                        onPress={() => onChangeTorch(!isTorchOn)}
                        testID='scan.torch.button'
                    />
                </View>
            )}
        </View>
    );
}
