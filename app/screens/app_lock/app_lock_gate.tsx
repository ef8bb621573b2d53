import {StyleSheet, View} from 'react-native';

import {Logo} from '@components/logo';
import {createStylesHook} from '@context/theme';
import {useAppSelector} from '@hooks/store';
import {selectIsAppLocked, selectIsAppLockEnabled, selectIsCaptureBlocked} from '@selectors/app_lock';
import {selectIsForeground} from '@selectors/device';

import {LockScreen} from './lock_screen';
import {useScreenProtection} from './use_screen_protection';

import type {PropsWithChildren} from 'react';

const useStyles = createStylesHook((theme) => ({
    content: {flex: 1},
    hidden: {opacity: 0, pointerEvents: 'none'},
    cover: {alignItems: 'center', justifyContent: 'center', backgroundColor: theme.background},
}));

/** Hides `children` while the app is locked or in the app switcher. They stay mounted, so typed text is kept. */
export function AppLockGate({children}: PropsWithChildren) {
    const styles = useStyles();
    const isLocked = useAppSelector(selectIsAppLocked);
    const isForeground = useAppSelector(selectIsForeground);
    const isCaptureBlocked = useAppSelector(selectIsCaptureBlocked);
    const isHiddenInAppSwitcher = useAppSelector(selectIsAppLockEnabled) || isCaptureBlocked;
    const isHidden = isLocked || (isHiddenInAppSwitcher && !isForeground);
    useScreenProtection({isCaptureBlocked, isHiddenInAppSwitcher});

    return (
        <>
            <View
                aria-hidden={isHidden}
                collapsable={false}
                style={[styles.content, isHidden && styles.hidden]}
            >
                {children}
            </View>
            {isHidden && (
                <View style={[StyleSheet.absoluteFill, !isLocked && styles.cover]}>
                    {isLocked ? <LockScreen/> : <Logo/>}
                </View>
            )}
        </>
    );
}
