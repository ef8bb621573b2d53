import {useIntl} from 'react-intl';
import {Pressable, View} from 'react-native';

import {AppText} from '@components/app_text';
import {Badge} from '@components/badge';
import {BottomBar} from '@components/bottom_bar';
import {Icon} from '@components/icon';
import {createStylesHook} from '@context/theme';
import {useInbox} from '@hooks/use_inbox';
import {tabMessages} from '@i18n/tab_messages';

import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {TabParamList} from '@typings/navigation';

const TAB_ICONS = {Inbox: 'inbox', Documents: 'folder-outline', Search: 'magnify', Profile: 'account-outline'} as const;

const useStyles = createStylesHook((theme) => ({
    bar: {flexDirection: 'row', backgroundColor: theme.tabBarBackground},
    tab: {flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2},
    pressed: {backgroundColor: theme.chip},
    label: {fontSize: 11},
}));

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
    const intl = useIntl();
    const styles = useStyles();
    const taskCount = useInbox().data?.length ?? 0;

    return (
        <BottomBar
            role='tablist'
            style={[styles.bar, {paddingBottom: insets.bottom}]}
        >
            {state.routes.map((route, index) => {
                const name = route.name as keyof TabParamList;
                const isActive = index === state.index;
                const label = intl.formatMessage(tabMessages[name]);
                const badgeCount = name === 'Inbox' ? taskCount : 0;
                const color = isActive ? 'link' : 'text';

                return (
                    <Pressable
                        key={route.key}
                        role='tab'
                        aria-selected={isActive}
                        aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
                        onPress={() => navigation.navigate(name)}
                        style={({pressed}) => [styles.tab, pressed && styles.pressed]}
                        testID={`tab_bar.${name.toLowerCase()}.tab`}
                    >
                        <View>
                            <Icon
                                name={TAB_ICONS[name]}
                                color={color}
                            />
                            <Badge count={badgeCount}/>
                        </View>
                        <AppText
                            size='caption'
                            color={color}
                            isBold={isActive}
                            maxFontSizeMultiplier={1.3}
                            style={styles.label}
                        >
                            {label}
                        </AppText>
                    </Pressable>
                );
            })}
        </BottomBar>
    );
}
