import {View} from 'react-native';

import {AppText} from '@components/app_text';
import {Icon} from '@components/icon';
import {Caption} from '@components/secondary_text';
import {createStylesHook, useTheme} from '@context/theme';

import type {ReactNode} from 'react';

const DOTS = {
    past: {icon: 'check', fill: 'success', iconColor: 'darkLabel'},
    rejected: {icon: 'close', fill: 'errorFill', iconColor: 'lightLabel'},
    forwarded: {icon: 'arrow-right', fill: 'border', iconColor: 'text'},
    withdrawn: {icon: 'reply-outline', fill: 'border', iconColor: 'text'},
    changed: {icon: 'pencil-outline', fill: 'border', iconColor: 'text'},
    current: {icon: 'arrow-right', fill: 'primary', iconColor: 'lightLabel'},
    next: {icon: 'dots-horizontal', fill: 'chip', iconColor: 'secondaryText'},
} as const;

export type StepKind = keyof typeof DOTS;

type Props = {
    kind: StepKind;
    title: string;
    caption: string;
    isLast: boolean;
    children?: ReactNode;
};

const useStyles = createStylesHook((theme) => ({
    step: {flexDirection: 'row', gap: 12},
    track: {alignItems: 'center'},
    dot: {width: 22, height: 22, borderRadius: 11, alignItems: 'center', justifyContent: 'center'},
    connector: {flex: 1, width: 2, marginVertical: 2, backgroundColor: theme.border},
    body: {flex: 1, gap: 2, paddingTop: 1},
    bodyBeforeStep: {paddingBottom: 16},
}));

export function TimelineStep({kind, title, caption, isLast, children}: Props) {
    const theme = useTheme();
    const styles = useStyles();
    const {icon, fill, iconColor} = DOTS[kind];

    return (
        <View
            style={styles.step}
            testID={`timeline.${kind}.step`}
        >
            <View style={styles.track}>
                <View style={[styles.dot, {backgroundColor: theme[fill]}]}>
                    <Icon
                        name={icon}
                        size={14}
                        color={iconColor}
                    />
                </View>
                {!isLast && <View style={styles.connector}/>}
            </View>
            <View style={[styles.body, !isLast && styles.bodyBeforeStep]}>
                <AppText
                    size='small'
                    isBold={kind !== 'next'}
                >
                    {title}
                </AppText>
                <Caption>{caption}</Caption>
                {children}
            </View>
        </View>
    );
}
