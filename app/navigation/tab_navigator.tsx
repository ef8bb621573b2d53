import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {useOfflinePrefetch} from '@hooks/use_offline_prefetch';
import {useOutboxFeedback} from '@hooks/use_outbox_feedback';
import {DocumentsScreen} from '@screens/documents/documents';
import {InboxScreen} from '@screens/inbox/inbox';
import {ProfileScreen} from '@screens/profile/profile';
import {SearchScreen} from '@screens/search/search';

import {usePendingLink} from './pending_link';
import {TabBar} from './tab_bar';

import type {TabParamList} from '@typings/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
    useOutboxFeedback();
    usePendingLink();
    useOfflinePrefetch();

    return (
        <Tab.Navigator
            screenOptions={{headerShown: false}}
            tabBar={(props) => <TabBar {...props}/>}
        >
            <Tab.Screen
                name='Inbox'
                component={InboxScreen}
            />
            <Tab.Screen
                name='Documents'
                component={DocumentsScreen}
            />
            <Tab.Screen
                name='Search'
                component={SearchScreen}
            />
            <Tab.Screen
                name='Profile'
                component={ProfileScreen}
            />
        </Tab.Navigator>
    );
}
