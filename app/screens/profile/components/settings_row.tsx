import {Pressable, StyleSheet, Switch, View} from 'react-native';

import {AppText} from '@components/app_text';
import {Icon, type IconName} from '@components/icon';
import {SecondaryText} from '@components/secondary_text';
import {GUTTER} from '@constants/theme';
import {createStylesHook, useTheme} from '@context/theme';

import type {PropsWithChildren} from 'react';

type ContentProps = {
    icon: IconName;
    label: string;
    description?: string;
    isDestructive?: boolean;
};

type RowProps = ContentProps & {
    value?: string;
    onPress: () => void;
    testID?: string;
};

type SwitchRowProps = ContentProps & {
    isOn: boolean;
    isDisabled?: boolean;
    onChange: (isOn: boolean) => void;
    testID?: string;
};

const useStyles = createStylesHook((theme) => ({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: GUTTER},
    pressed: {backgroundColor: theme.pressedBackground},
    content: {
        flex: 1,
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingVertical: 8,
        paddingRight: 12,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: theme.divider,
    },
    texts: {flex: 1},
    labelLine: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8},
    switchFrame: {pointerEvents: 'none'},
}));

function RowContent(props: PropsWithChildren<ContentProps & {value?: string}>) {
    const {icon, label, value, description, isDestructive, children} = props;
    const styles = useStyles();
    return (
        <>
            <Icon
                name={icon}
                color={isDestructive ? 'error' : 'secondaryText'}
            />
            <View style={styles.content}>
                <View style={styles.texts}>
                    <View style={styles.labelLine}>
                        <AppText color={isDestructive ? 'error' : 'headerText'}>{label}</AppText>
                        {value !== undefined && <AppText color='secondaryText'>{value}</AppText>}
                    </View>
                    {description !== undefined && <SecondaryText>{description}</SecondaryText>}
                </View>
                {children}
            </View>
        </>
    );
}

/** A row of a `SettingsGroup` that opens a screen or a sheet, or runs an action. */
export function SettingsRow({onPress, testID, ...contentProps}: RowProps) {
    const styles = useStyles();
    return (
        <Pressable
            role='button'
            onPress={() => onPress()}
            style={({pressed}) => [styles.row, pressed && styles.pressed]}
            testID={testID}
        >
            <RowContent {...contentProps}>
                {!contentProps.isDestructive && <Icon name='chevron-right'/>}
            </RowContent>
        </Pressable>
    );
}

/** The row takes the taps, because a switch is too small a touch target. Screen readers operate the switch. */
export function SettingsSwitchRow({isOn, isDisabled, onChange, testID, ...contentProps}: SwitchRowProps) {
    const theme = useTheme();
    const styles = useStyles();
    return (
        <Pressable
            accessible={false}
            tabIndex={-1}
            disabled={isDisabled}
            onPress={() => onChange(!isOn)}
            style={({pressed}) => [styles.row, pressed && styles.pressed]}
            testID={testID}
        >
            <RowContent {...contentProps}>
                <View style={styles.switchFrame}>
                    <Switch
                        aria-label={contentProps.label}
                        value={isOn}
                        onValueChange={onChange}
                        disabled={isDisabled}
                        trackColor={{true: theme.primary, false: theme.disabled}}
                        thumbColor={theme.lightLabel}
                    />
                </View>
            </RowContent>
        </Pressable>
    );
}
