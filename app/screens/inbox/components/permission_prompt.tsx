import {NotificationPermissionNotice} from '@components/notifications/notification_permission_notice';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {settingsChanged} from '@store/settings';

/** Asks for the notification permission until the user answers once. The Notifications screen keeps offering it. */
export function PermissionPrompt() {
    const dispatch = useAppDispatch();
    const isAnswered = useAppSelector((state) => state.settings.isNotificationPromptAnswered);
    const recordAnswer = () => dispatch(settingsChanged({isNotificationPromptAnswered: true}));

    return !isAnswered && <NotificationPermissionNotice onDismiss={recordAnswer}/>;
}
