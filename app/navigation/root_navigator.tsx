import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';

import {useTheme} from '@context/theme';
import {useAppSelector} from '@hooks/store';
import {CommentsScreen} from '@screens/comments/comments';
import {DiscussionScreen} from '@screens/discussion/discussion';
import {DocumentDetailScreen} from '@screens/document_detail/document_detail';
import {EditDocumentScreen} from '@screens/document_detail/edit_document';
import {SupplementTaskScreen} from '@screens/document_detail/supplement_task';
import {EditFilterScreen} from '@screens/edit_filter/edit_filter';
import {FilterResultsScreen} from '@screens/filter_results/filter_results';
import {FiltersScreen} from '@screens/filters/filters';
import {NewDiscussionScreen} from '@screens/new_discussion/new_discussion';
import {NotificationsScreen} from '@screens/notifications/notifications';
import {OutboxScreen} from '@screens/outbox/outbox';
import {RecentDocumentsScreen} from '@screens/recent_documents/recent_documents';
import {RulesScreen} from '@screens/rules/rules';
import {ScanScreen} from '@screens/scan/scan';
import {SignInScreen} from '@screens/sign_in/sign_in';
import {SignInCodeScreen} from '@screens/sign_in/sign_in_code';
import {SignInSsoScreen} from '@screens/sign_in/sign_in_sso';
import {ApprovalSheetScreen} from '@screens/viewer/approval_sheet';
import {ViewerScreen} from '@screens/viewer/viewer';
import {selectCurrentUser} from '@selectors/session';

import {NotificationOverlay} from './notification_overlay';
import {useLinkSubscription} from './pending_link';
import {TabNavigator} from './tab_navigator';

import type {RootStackParamList} from '@typings/navigation';

const Stack = createStackNavigator<RootStackParamList>();

// Each screen renders its own header with the `Screen` component.
const SCREEN_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};

const signedOutScreens = (
    <>
        <Stack.Screen
            name='SignIn'
            component={SignInScreen}
        />
        <Stack.Screen
            name='SignInCode'
            component={SignInCodeScreen}
        />
        <Stack.Screen
            name='SignInSso'
            component={SignInSsoScreen}
        />
    </>
);

const signedInScreens = (
    <>
        <Stack.Screen
            name='Tabs'
            component={TabNavigator}
        />
        <Stack.Screen
            name='DocumentDetail'
            component={DocumentDetailScreen}
            getId={({params}) => params.documentId}
        />
        <Stack.Screen
            name='Viewer'
            component={ViewerScreen}
        />
        <Stack.Screen
            name='ApprovalSheet'
            component={ApprovalSheetScreen}
        />
        <Stack.Screen
            name='Comments'
            component={CommentsScreen}
        />
        <Stack.Screen
            name='Discussion'
            component={DiscussionScreen}
        />
        <Stack.Screen
            name='NewDiscussion'
            component={NewDiscussionScreen}
        />
        <Stack.Screen
            name='Rules'
            component={RulesScreen}
        />
        <Stack.Screen
            name='EditDocument'
            component={EditDocumentScreen}
        />
        <Stack.Screen
            name='SupplementTask'
            component={SupplementTaskScreen}
        />
        <Stack.Screen
            name='Scan'
            component={ScanScreen}
        />
        <Stack.Screen
            name='Notifications'
            component={NotificationsScreen}
        />
        <Stack.Screen
            name='Outbox'
            component={OutboxScreen}
        />
        <Stack.Screen
            name='RecentDocuments'
            component={RecentDocumentsScreen}
        />
        <Stack.Screen
            name='Filters'
            component={FiltersScreen}
        />
        <Stack.Screen
            name='FilterResults'
            component={FilterResultsScreen}
        />
        <Stack.Screen
            name='EditFilter'
            component={EditFilterScreen}
        />
    </>
);

export function RootNavigator() {
    const theme = useTheme();
    const isSignedIn = useAppSelector((state) => selectCurrentUser(state) !== undefined);
    useLinkSubscription();

    return (
        <NavigationContainer theme={theme.isDark ? DarkTheme : DefaultTheme}>
            <BottomSheetModalProvider>
                <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                    {isSignedIn ? signedInScreens : signedOutScreens}
                </Stack.Navigator>
                <NotificationOverlay/>
            </BottomSheetModalProvider>
        </NavigationContainer>
    );
}
